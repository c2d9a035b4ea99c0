export interface SystemNotice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}
