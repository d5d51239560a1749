export type Accent = 'blue' | 'ok' | 'prepare' | 'urgent';

export type Ink = Accent | 'text' | 'muted' | 'onBlue';

export interface Palette {
  dark: boolean;
  ink: Record<Ink, string>;
  tint: Record<Accent, string>;
  page: string;
  card: string;
  track: string;
  chosen: string;
  hairline: string;
  inputBorder: string;
  scrim: string;
}

export const LIGHT: Palette = {
  dark: false,
  ink: {
    blue: '#0073ad',
    ok: '#53782a',
    prepare: '#9e5f00',
    urgent: '#cf0000',
    text: '#211e16',
    muted: '#666666',
    onBlue: '#ffffff',
  },
  tint: {blue: '#e8f4fd', ok: '#f0fdf4', prepare: '#fef3c7', urgent: '#fcf0f0'},
  page: '#f0f0f0',
  card: '#ffffff',
  track: '#e2e2e4',
  chosen: '#ffffff',
  hairline: '#dddddd',
  inputBorder: '#8a8a8a',
  scrim: '#00000080',
};

export const DARK: Palette = {
  dark: true,
  ink: {
    blue: '#0095df',
    ok: '#82bc41',
    prepare: '#ff9900',
    urgent: '#ff4b4b',
    text: '#e5e5e7',
    muted: '#8e8e8e',
    onBlue: '#04121a',
  },
  tint: {blue: '#0a2230', ok: '#1a2610', prepare: '#33230a', urgent: '#331414'},
  page: '#000000',
  card: '#121212',
  track: '#29292c',
  chosen: '#0a2230',
  hairline: '#2c2c2e',
  inputBorder: '#616166',
  scrim: '#000000b3',
};
