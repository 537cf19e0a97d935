/** A contact as the device reports it. No field is validated. */
export type DeviceContact = {
  id: string;
  name: string;
  /** `month` is 1 to 12. */
  birthday: { day: number | null; month: number | null; year: number | null } | null;
  /** The first phone number, as typed. */
  phone: string | null;
};
