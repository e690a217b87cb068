import { formatLocalizedDate, formatLocation } from '@lucarne/contracts';
import type { FastifyReply } from 'fastify';

import type { AppContext } from '../../context';
import { getPageLanguage, sendMessagePage, sendPage } from '../../http/pages';
import { TRIAL_DAY_TEXT } from '../../locales/trial-day';
import { findPublicPass } from './trial-passes';

/** The title names nobody, because a messaging app shows it when the page has no preview tags. */
export async function sendPassPage(context: AppContext, reply: FastifyReply, token: string) {
  const language = getPageLanguage(reply.request);
  const text = TRIAL_DAY_TEXT[language].pass;
  const pass = await findPublicPass(context, token, language);

  reply.header('x-robots-tag', 'noindex');
  if (pass === undefined) return sendMessagePage(context, reply.code(404), { title: text.invalid });

  const venueParts = [pass.venueAddress, formatLocation(pass, language)];
  const facts = [
    { label: text.player, value: pass.firstName },
    { label: text.date, value: formatLocalizedDate(pass.eventDate, language, 'full') },
    { label: text.venue, value: venueParts.filter(Boolean).join(', ') },
  ];
  return sendPage(context, reply, 'trial-pass', {
    title: text.title,
    text,
    pass,
    facts: facts.filter(({ value }) => value !== undefined),
  });
}
