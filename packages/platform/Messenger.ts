/** Hands text to other apps. The OS does not report whether the user sent it. */
export interface Messenger {
  shareText(text: string): Promise<void>;
  /** Resolves with false when no SMS app opens. */
  openSms(phone: string, text: string): Promise<boolean>;
  /** Resolves with false when no mail app opens. */
  composeMail(recipient: string, subject: string): Promise<boolean>;
}
