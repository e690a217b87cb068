export interface BrowserAdapter {
  /** The OAuth `redirect_uri` that ends `openAuthSession`. */
  redirectUri: string;
  /**
   * Opens the hosted sign-in page. Returns the callback URL, or null when the browser was closed.
   * On Android the callback can also arrive through `links`: after a null result, a second time,
   * or as the initial URL of a cold start.
   */
  openAuthSession: (authorizeUrl: string) => Promise<string | null>;
  /** Opens a hosted page, such as the privacy policy, over the app. */
  openPage: (url: string) => Promise<void>;
}
