/** What `npm run dev` tells a dev entry about the servers that it started. */
export interface DevSettings {
  /** Wikipedia's address, with `{lang}` for the edition. */
  site: string;
  imageOrigins: string[];
  accountServer: string | null;
  /** Whether `site` is the stand-in rather than Wikipedia. */
  standIn: boolean;
  /** Keeps each kind of content's stored data apart, so that sample ids never mix with real ones. */
  dataName: string;
}
