import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** The files of a new self-signed certificate for 127.0.0.1. */
export function newCertificate({ folder }, name) {
  const [cert, key] = ['cert', 'key'].map((part) => path.join(folder, `${name}-${part}.pem`));
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], { stdio: 'pipe' });
  return { cert, key };
}
