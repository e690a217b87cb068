import { expect, it } from 'vitest';

import { findScamSignals } from './scam-signals';

it.each([
  'Send me 300 euros for the visa',
  'You need to pay for your visa first.',
  'There is a small registration fee',
  'Registration: €50',
  'It is 50,000 FCFA for the file',
  'The trial is free, but you must pay for the medical',
  'No fees, just send $200 for insurance',
  'We cover travel but the visa fee is yours',
  'If you don’t pay today you lose your place',
  'I need the visa money by Friday',
  'Use Western Union',
  'A deposit secures your place',
  'ＳＥＮＤ ＭＯＮＥＹ',
  'Send mo\u200bney',
  'Envoie-moi 150 000 F CFA par Orange Money',
  'Il faut payer les frais de dossier',
  'frais d inscription a regler avant lundi',
  'Inscription : 20€',
  'L’essai est gratuit mais le visa coûte 200 €',
  'Si tu ne paies pas les frais, tu perds ta place',
  'Tes parents doivent envoyer de l’argent',
  'Fais un virement ce soir',
])('finds a request for money in "%s"', (text) => {
  expect(findScamSignals(text)).toEqual(['money']);
});

it.each([
  "Don't tell your parents",
  'DONT TELL ANYONE',
  'Do not mention this to your coach',
  'Keep this between us.',
  'It’s our little secret',
  'Your parents don’t need to know',
  'Delete these messages',
  'Ne dis rien à tes parents',
  'N’en parle à personne',
  'ne le dis pas a ta mere',
  'Ça reste entre nous',
  'Garde ça pour toi',
  'Tes parents ne doivent pas savoir',
])('finds a request for secrecy in "%s"', (text) => {
  expect(findScamSignals(text)).toEqual(['secrecy']);
});

it.each([
  'Add me on WhatsApp',
  'lets talk on whats app',
  'Message me on Instagram',
  'Give me your number',
  'Call me on +44 7700 900123',
  '(415) 555-0132',
  '0803 2019 456',
  'Write to scout@example.com',
  'Écris-moi sur Telegram',
  'On continue sur Snap ?',
  'Donne-moi ton numéro',
  '06 12 34 56 78',
  '06.12.34.56.78',
  '06-12-34-56-78',
  '0612345678',
  '+221 77 123 45 67',
  '76-12-34-56',
])('finds a move to another app or a phone in "%s"', (text) => {
  expect(findScamSignals(text)).toEqual(['off_platform']);
});

it.each([
  'The trial is free',
  'The trial is free of charge: no registration fee, nothing to pay.',
  'You don’t have to pay anything',
  'We never ask for money',
  'We will never ask you to pay a fee',
  'Never send money to anyone',
  'No payment is required',
  'Entry: 0 €',
  'We cover travel, housing and visa fees',
  'The club will pay for your flight',
  'Salary: €1,500 per month',
  'You must pay attention to your first touch',
  'See you on 15/06/2030 at 14:30',
  '2030-06-15 14:30',
  '15.06.2030 14.00-16.00',
  '15/06/2030-16/06/2030',
  '15 06 2030',
  'Born 2008 2009 2010, season 2029-2030',
  'We won 3-1 2-0 4-2 1-1',
  'We play 4-4-2 4-3-3 4-2-3-1',
  'FIFA licence no. 202301-1234',
  'You can call me Marc. Your number is 9.',
  'Tell your parents, and don’t forget to tell your coach',
  'Start on the coach’s signal',
  'L’essai est gratuit',
  'Détection gratuite, sans frais d’inscription : rien à payer.',
  'Aucun frais de dossier',
  'Il n’y a pas de frais à payer',
  'Nous ne demandons jamais d’argent',
  'Les frais de déplacement sont pris en charge',
  'Le club prend en charge les frais de transport',
  'Salaire de 1 200 € par mois',
  'Rendez-vous le 12 juin 2030 à 9h30, 350 avenue Jean Jaurès, 69007 Lyon',
  'Il a marqué 2 coups francs. Il fera frais, apporte une veste.',
  'Donne-moi ton numéro de licence',
  'Parles-en à tes parents',
  'N’hésite pas à en parler à tes parents',
])('finds nothing in "%s"', (text) => {
  expect(findScamSignals(text)).toEqual([]);
});
