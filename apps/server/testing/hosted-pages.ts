import { parse, type HTMLElement } from 'node-html-parser';

export interface HostedPage {
  url: string;
  status: number;
  headers: Headers;
  document: HTMLElement;
  /** The `Cookie` header that a browser would send next. */
  cookie: string;
}

async function readPage(response: Response, previousCookie = ''): Promise<HostedPage> {
  const cookies = response.headers.getSetCookie().map((header) => header.split(';')[0]);
  return {
    url: response.url,
    status: response.status,
    headers: response.headers,
    document: parse(await response.text()),
    cookie: cookies.join('; ') || previousCookie,
  };
}

export async function openPage(url: string | URL, headers?: HeadersInit): Promise<HostedPage> {
  return readPage(await fetch(url, { headers, redirect: 'manual' }));
}

/** Submits the page's form as a browser without JavaScript does: its hidden inputs, and `fields`. */
export async function submitForm(
  page: HostedPage,
  fields: Record<string, string>,
  headers: Record<string, string> = {},
): Promise<HostedPage> {
  const form = page.document.querySelector('form');
  if (form === null) throw new Error(`Page ${page.url} (status ${page.status}) has no form`);

  const body = new URLSearchParams(fields);
  for (const input of form.querySelectorAll('input[type="hidden"]')) {
    const { name = '', value = '' } = input.attributes;
    if (!body.has(name)) body.set(name, value);
  }
  const response = await fetch(new URL(form.getAttribute('action') ?? '', page.url), {
    method: 'POST',
    headers: { ...headers, cookie: page.cookie },
    body,
    redirect: 'manual',
  });
  return readPage(response, page.cookie);
}

export function getPageText(page: HostedPage, selector: string): string | undefined {
  return page.document.querySelector(selector)?.text.trim();
}
