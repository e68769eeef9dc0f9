declare namespace NodeJS {
  interface ProcessEnv {
    /** Where usage events are posted. When it is unset, they are dropped. */
    EXPO_PUBLIC_ANALYTICS_URL?: string;
    /** The browser for tests and the report preview, when none is on PATH. */
    CHROMIUM_PATH?: string;
    PATH?: string;
  }
}
