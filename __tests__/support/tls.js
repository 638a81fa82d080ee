import { execFileSync } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { createServer } from 'node:https';

/** A throwaway certificate: how to serve with it, and the flag that makes Chromium trust it. */
export function makeCertificate() {
    const request = 'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=test -keyout -'.split(' ');
    const pem = execFileSync('openssl', request, { stdio: ['ignore', 'pipe', 'ignore'] });
    const publicKey = new X509Certificate(pem).publicKey.export({ type: 'spki', format: 'der' });
    return {
        create: handler => createServer({ key: pem, cert: pem }, handler),
        trust: `--ignore-certificate-errors-spki-list=${createHash('sha256').update(publicKey).digest('base64')}`,
    };
}
