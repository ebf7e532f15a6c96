import { Events, type MutableToken, OAuth2Server } from 'oauth2-mock-server';

const DEFAULT_EMAIL = 'social@example.com';
const port = Number(process.env.OPENID_PORT ?? 8090);

/** Approves every sign-in, as the `email` of the token request if it has one. */
function setIdentity(
  token: MutableToken,
  request: { body: { email?: string } },
): void {
  const email = request.body.email ?? DEFAULT_EMAIL;
  Object.assign(token.payload, { sub: email, email, email_verified: true });
}

const server = new OAuth2Server();
server.issuer.url = `http://localhost:${port}`;
server.service.on(Events.BeforeTokenSigning, setIdentity);
await server.issuer.keys.generate('RS256');
await server.start(port, '127.0.0.1');
console.log(`OpenID stand-in listening at ${server.issuer.url}`);
