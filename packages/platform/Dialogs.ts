export type DialogAction<Id extends string> = {
  id: Id;
  label: string;
  style?: "cancel" | "destructive";
};

export type DialogRequest<Id extends string> = {
  title: string;
  message?: string;
  /** At most three, the limit on Android. */
  actions: DialogAction<Id>[];
};

export interface Dialogs {
  /** Resolves with the chosen action's id, or null when the dialog is dismissed. */
  show<Id extends string>(request: DialogRequest<Id>): Promise<Id | null>;
}
