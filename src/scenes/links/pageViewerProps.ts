export interface PageViewerProps {
  url: string;
  /** False while another screen covers it. */
  active: boolean;
  onFailure: () => void;
}
