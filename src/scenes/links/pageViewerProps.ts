export interface PageViewerProps {
  url: string;
  /** False while another screen covers it. */
  active: boolean;
  /** Gives the address of the page to try again. */
  onFailure: (url: string) => void;
}
