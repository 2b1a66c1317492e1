import type { Locale } from '@onhand/core/locale';

// A motivation joins a sentence about the trade to one from each list below.
// The French sentences need no gender agreement.

export const STRENGTH_SENTENCES: Record<Locale, string[]> = {
  fr: [
    'J’arrive à l’heure et je préviens toujours en cas d’imprévu.',
    'J’apprends vite : une journée me suffit pour prendre mes repères.',
    'Je garde mon calme, même quand tout s’accélère.',
    'J’aime les équipes où l’on s’entraide sans avoir à le demander.',
    'On me dit souvent que ma bonne humeur est contagieuse.',
    'Quand je m’engage sur une date, on peut compter sur moi.',
    'Je sais travailler en autonomie et poser les bonnes questions.',
    'J’ai le souci du détail et je termine ce que je commence.',
    'Les journées bien remplies ne me font pas peur.',
    'Je m’adapte facilement à de nouvelles méthodes.',
  ],
  en: [
    'I turn up on time and stay calm when it gets busy.',
    'I learn fast, and my French is good enough for work.',
    'If I say yes to a date, I will be there.',
    'I work well alone and even better in a team.',
  ],
};

export const CLOSING_SENTENCES: Record<Locale, string[]> = {
  fr: [
    'Je peux commencer dès cette semaine.',
    'Écrivez-moi, je réponds en général dans l’heure.',
    'Un remplacement de dernière minute ? N’hésitez pas.',
    'Je me déplace à vélo dans toute l’agglomération.',
    'Je viens d’emménager dans la région et j’ai hâte de m’y mettre.',
    'Je peux passer me présenter quand vous le souhaitez.',
    'Je cherche des heures régulières pour financer un projet de formation.',
    'Au plaisir d’en discuter avec vous !',
  ],
  en: [
    'I have just moved here and can start this week.',
    'Message me: I usually answer within the hour.',
    'Happy to cover at short notice.',
  ],
};
