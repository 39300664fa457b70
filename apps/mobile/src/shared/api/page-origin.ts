/** An installed app was not served by anyone, so its server is a setting. */
export const pageOrigin: string | undefined = undefined;
