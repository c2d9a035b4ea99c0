/** Whether this instance of the app may open the database. A phone runs only one. */
export const claimDatabase = (): Promise<boolean> => Promise.resolve(true);
