import { escape } from 'es-toolkit';
import { Router } from 'express';
import type { Settings } from '../settings';
import { deleteAccountText, privacyText, termsText, type Operator } from './legalTexts';

const pages = [
  { path: '/privacy', title: 'Privacy', text: privacyText },
  { path: '/terms', title: 'Terms', text: termsText },
  { path: '/delete-account', title: 'Delete your account', text: deleteAccountText },
];

/** The pages that app stores and Google's consent screen ask for. */
export function legalPages({ OPERATOR_NAME, OPERATOR_CONTACT }: Settings): Router {
  const operator: Operator = {
    introduction: OPERATOR_NAME ? `This Linnet server is run by ${escape(OPERATOR_NAME)}.` : '',
    contact: OPERATOR_CONTACT ? escape(OPERATOR_CONTACT) : 'the operator of this server',
  };
  const router = Router();
  for (const { path, title, text } of pages) {
    const html = page(title, text(operator));
    router.get(path, (_request, response) => response.send(html));
  }
  return router;
}

function page(title: string, body: string): string {
  const links = pages.map((other) => `<a href="${other.path}">${other.title}</a>`);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title} · Linnet</title>
<style>
  html { background: Canvas }
  body { max-width: 38rem; margin: 0 auto; padding: 1.5rem; font: 1rem/1.6 system-ui, sans-serif }
  nav { display: flex; flex-wrap: wrap; gap: 0 1.25rem }
  nav a { padding: 0.6rem 0 }
  h2 { margin: 2rem 0 0; font-size: 1.15rem }
</style>
<nav><a href="/"><b>Linnet</b></a>${links.join('')}</nav>
<main><h1>${title}</h1>${body}</main>
</html>`;
}
