export const SCAM_SIGNALS = ['money', 'secrecy', 'off_platform'] as const;
export type ScamSignal = (typeof SCAM_SIGNALS)[number];

/**
 * Each pattern matches whole words of a text that is in lowercase, with no accents, and with a space
 * for each apostrophe and for each hyphen between letters. A sum of money reads `AMOUNT`.
 *
 * The `harmless` matches are removed first, in order. Keep them narrow: what they remove is not
 * searched for a signal.
 */
export const SCAM_PATTERNS: Record<ScamSignal | 'harmless', RegExp[]> = {
  harmless: [
    // Dates, seasons, times, scores, formations and registration numbers
    /\d\d?[./-]\d\d?[./-](19|20)\d\d|(19|20)\d\d[./-]\d\d?[./-]\d\d?/,
    /(?<!\d[.-])\d\d?[./-]\d\d?[./-]\d\d(?![.-]\d)/,
    /(?<!\d ?)([0-3]?\d [01]?\d )?(19|20)\d\d( ?[ /-] ?(19|20)\d\d)*(?! ?\d{3})/,
    /(?<!\d\.)[0-2]?\d[:.h][0-5]\d(?!\.\d)/,
    /(?<!\d-)(\d\d? ?- ?\d\d?|\d(-\d){2,4})(?!-\d)/,
    /(licen[cs]e|affiliation|siret|siren)( [a-z]+){0,3}[ :.°#]{1,4}\d[\d -]{0,20}/,

    // Nothing to pay
    /(no|without( any)?|zero|free of|(not|isn t|aren t) (a|any))( \w+){0,2} (fees?|charges?|costs?|payments?|deposit|money)( (or|nor) \w+)?( to pay)?/,
    /(?<!if (you|they) (do )?)(never|not|don t|dont|doesn t|won t|nothing|no need)( (have|need|be asked))?( to)? (pay|send( any)? money)( (an?|any|the)( \w+)? (fees?|deposit))?/,
    /(never|not|don t|won t|nobody|no one)( \w+){0,2} (asks?|charges?|requests?)( \w+){0,4} (money|fees?|pay|payments?)/,
    /pay nothing|fee free|fees? ?: ?(none|free)/,
    /(sans( aucuns?)?|aucune?s?|pas d[e ]?|zero|ni) ?(frais|paiement|cotisation|argent|acompte|caution|participation)( (d|de) \w+| financiere)?( a (payer|regler|verser))?/,
    /(rien|pas|jamais)( (a|besoin de))? (payer|regler|verser|payante?)( de frais)?/,
    /(?<!si (tu|vous) (ne )?)(paies?|payes?|payez|paieras|paierez) (rien|jamais|pas|aucuns?)( (de )?frais)?/,
    /(demand|envo)\w+ (jamais|pas) (d argent|de (payer|frais|paiement))/,

    // The club pays
    /(we|club|academy)( (will|ll|also))? (pays?|covers?|reimburses?|refunds?)( (?!but|if|you|just|only)\w+,?){0,6} (fees?|AMOUNT)/,
    /(we|club|academy)( (will|ll|also))? (pays?|offers?)( you)?( AMOUNT)?/,
    /(fees?|payments?)( (is|are|will be))?( \w+ly)? (covered|waived|included|paid by (us|the club))/,
    /(transfer|signing on|appearance) fees?|pay (close )?attention|pays? off/,
    /(salary|wages?|stipend|allowance|bonus|prize( money)?|scholarship|budget|earn|pay ?:|pay is|pay of)( ?:)?( (?!but|if|pay|send|fee)\w+){0,3} AMOUNT( ?(-|to|and) ?AMOUNT)?/,
    /frais( (?!mais)\w+,?){0,7} (pris en charge|couverts|offerts|rembourses par le club|payes par le club|a (notre charge|la charge du club))/,
    /(pren(d|ons|dra) en charge|couvr(e|ons)|club (paie|paye|rembourse)|payons|remboursons)( \w+){0,2} (frais|AMOUNT)/,
    /(club|on) (te |vous )?(paie|paye|va payer)|allons payer/,
    /(salaire|remuneration|remunere|primes?|indemnites?|bourse|defraiement|budget)( ?:)?( (?!mais|si|pa[iy]e|envo|frais)\w+){0,3}( ?:)? AMOUNT( ?(-|a|et) ?AMOUNT)?/,

    // A number that is not a phone's
    /numero (de (maillot|dossard|licence|passeport)|prefere)/,
  ],

  money: [
    /AMOUNT/,
    /western union|money ?gram|(orange|mobile|moov|airtel|mtn) (money|momo)|m ?pesa|paypal|cash ?app/,
    /(via|by|par|sur|through) (wave|ria|wari|momo|revolut)|transcash|neosurf|iban|bitcoins?|usdt/,
    /fees?|deposit|payments?|(bank|wire) transfer|gift ?cards?|(bank|card) (details|number)/,
    /(send|sending|transfer|wire|bring|give|lend|need|needs|require)( \w+){0,4} (money|cash|funds)/,
    /(visa|ticket|flight|travel|registration) money|money for/,
    /(must|to|should|please|you|you ll|will|can|parents|don t|not|just) pay/,
    /pay (me|us|for|now|first|today|before|the|your|an?|by|via|in advance|up ?front)/,
    /frais (d|de|du|des|pour|a|sont|administratifs|medicaux|consulaires)|(les|des|tes|vos) frais/,
    /acompte|(une|la) caution|cotisation|paiement|versement|virement|(un|par) mandat cash/,
    /participation financiere|droits? d (inscription|entree)|payante?|cartes? cadeaux?|coupons? pcs/,
    /(envo[iy]|vers|vir|transfer|apport|amen|donn|pret|besoin|faut|faudra)\w*( \w+){0,4} (argent|des sous|especes)/,
    /payer|payez|(paies?|payes?) (moi|nous|le|la|les|l|ton|ta|tes|pour|avant|par|d abord)/,
    /argent (du|pour)|coordonnees bancaires/,
  ],

  secrecy: [
    /(don t|dont|not|never|mustn t|without|no need to) (tell|telling|inform|show|mention|say|talk|speak)( \w+){0,3} (any ?one|anybody|parents?|family|mum|mom|mother|dad|father|guardian|coach)/,
    /(tell|say nothing to) (no ?one|nobody)|say nothing to|not a word to/,
    /(keep|stays?|remains?)( \w+){0,3} (secret|confidential|between us|to yourself)/,
    /keep (this|it|that)( \w+)? (quiet|private|from your)|(hide|keep quiet about) (this|it)/,
    /(our|is a|s a)( little)? secret|(just|is|s) between us|between (you and me|the two of us)/,
    /(no ?one|nobody)( else)? (must|should|can|needs to|has to) (know|find out)/,
    /(parents?|family|mum|mom|mother|dad|father|coach) (must not|mustn t|should not|shouldn t|can t|(don t|do not|doesn t|does not) (need|have) to) (know|find out)/,
    /(delete|erase) (this|these|our|my|the) (messages?|chat|conversation)|come alone/,
    /(dis|dites|dire|parlez?|parler|racontez?|montrez?) (surtout )?(rien|pas|jamais)( \w+){0,2} (a (tes|vos|ta|ton|votre)|aux parents)/,
    /(dis|dites|dire|parlez?|parler|racontez?|montrez?|un mot)( \w+){0,3} a personne/,
    /n en parlez? (surtout )?pas|ne (dis|dites) rien|pas un mot a/,
    /(sans|pas|rien|inutile d|besoin d)e?( (le|en|rien))? (dire|parler|prevenir)( a)? (tes|vos|ta|ton|votre) (parents|famille|mere|pere)/,
    /(restez?r?|gardez?r?|c est)( \w+){0,3} (entre nous|secrete?|confidentiel(le)?)/,
    /gardez? (ca|cela|le) pour (toi|vous)|entre (toi|vous) et moi|notre (petit )?secret|en cachette/,
    /(personne|parents|famille|mere|pere) (ne )?(doit|doivent)( (pas|rien|le)){0,2} (savoir|etre au courant)/,
    /(supprimez?|effacez?) (ce|ces|nos|mes|les|notre|cette|la) (messages?|conversation|discussion)/,
    /(viens|venez) seule?/,
  ],

  off_platform: [
    // A phone number has at least 8 digits.
    /\d([ .()-]{0,3}\d){7,14}/,
    /[\w.+-]{1,64}@[\w-]+\.[a-z]{2,}|(wa|t|m)\.me/,
    /wh?at ?[sz] ?app?|telegram|snapchat|viber|wechat|discord|skype|messenger/,
    /(me|moi|talk|chat|continue|move|switch|write|parl\w+|discut\w+|continu\w+|pass\w+|viens)( \w+){0,2} (on|to|via|sur|par) (signal|snap|imo|insta|instagram|facebook|fb|tiktok)/,
    /(my|your|mon|ton|votre) (snap|insta)|(another|different) app|(une )?autre appli(cation)?/,
    /(text|sms|dm|phone|ring) me|call me(?! (?!on|at|now|back|today|tonight|tomorrow|when|please)\w)/,
    /(give|send|share|what s|what is)( \w+)? your number|(your|my) (phone|mobile|cell) number/,
    /(appelle|appelez|telephonez?) moi|(ton|votre|mon) (tel|num|numero de (telephone|portable|tel))/,
    /(donnez?|envoie|envoyez|passez?|laissez?|quel est|c est quoi)( moi)? (ton|votre) numero/,
  ],
};
