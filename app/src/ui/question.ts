export interface Question {
  title: string;
  message?: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the button that says no; "Cancel" unless given. */
  cancel?: string;
  destructive?: boolean;
}
