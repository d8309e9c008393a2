/** The demo account of the fake API. The server's dev entry seeds one with the same login. */
export const DEMO_LOGIN = { email: 'demo@example.com', password: 'chipmark-demo' };
