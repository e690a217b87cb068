import { parse } from 'node-html-parser';

import type { AppContext } from '../src/context';
import { createOperatorLink } from '../src/modules/moderation/operator-sessions';
import { openPage, submitForm, type HostedPage } from './hosted-pages';

export interface TestOperator {
  /** The `Cookie` header of the operator's browser. */
  cookie: string;
  openPage(path: string): Promise<HostedPage>;
  /** Opens `path`, and keeps only the form that runs `command`. */
  openForm(path: string, command: string): Promise<HostedPage>;
}

export async function signInTestOperator(
  context: AppContext,
  name = 'Nadia',
): Promise<TestOperator> {
  const signInForm = await openPage(await createOperatorLink(context, name));
  const cookie = `${signInForm.cookie}; ${(await submitForm(signInForm, {})).cookie}`;
  const openOperatorPage = async (path: string) => ({
    ...(await openPage(new URL(path, context.config.publicUrl), { cookie })),
    cookie,
  });

  return {
    cookie,
    openPage: openOperatorPage,
    async openForm(path, command) {
      const page = await openOperatorPage(path);
      const form = page.document.querySelector(`input[value="${command}"]`)?.closest('form');
      if (!form) throw new Error(`Page ${path} (status ${page.status}) has no form for ${command}`);
      return { ...page, document: parse(form.outerHTML) };
    },
  };
}
