import type { Translation } from '../translation';

export const auth: Translation<'auth'> = {
  title: 'Connexion',
  roles: {
    recruiter: 'Je recrute',
    seeker: 'Je cherche du travail',
  },
  email: {
    heading: 'Quel est votre e-mail\u00a0?',
    message:
      'Nous vous envoyons un code pour vous connecter ou créer votre compte, sans mot de passe.',
    label: 'Adresse e-mail',
    placeholder: 'nom@exemple.fr',
    hint: 'Les autres utilisateurs ne la voient jamais.',
    submit: 'Recevoir le code',
  },
  code: {
    heading: 'Consultez vos e-mails',
    message: 'Nous avons envoyé un code à {{email}}.',
    label: 'Code à six chiffres',
    hint: 'Il est valable {{minutes}} minutes. Pensez à vérifier vos spams.',
    submit: 'Se connecter',
    resend: 'Recevoir un nouveau code',
    resent: 'Nouveau code envoyé',
    changeEmail: 'Changer d’adresse e-mail',
  },
  role: {
    heading: 'Que souhaitez-vous faire\u00a0?',
    message: 'Une dernière étape pour créer votre compte.',
    label: 'Type de compte',
    seekerDescription: 'Publiez votre CV et recevez des offres',
    recruiterDescription: 'Écrivez aux candidats et appelez-les',
    warning: 'Ce choix est définitif. Pour faire les deux, utilisez une seconde adresse e-mail.',
    submit: 'Créer mon compte',
  },
  emailChange: {
    title: 'Changer d’e-mail',
    heading: 'Quelle est votre nouvelle adresse\u00a0?',
    message:
      'Vous vous connectez avec {{email}}. Nous envoyons un code à cette adresse et un autre à la nouvelle.',
    unchanged: 'C’est déjà votre adresse e-mail.',
    codesMessage:
      'Nous avons envoyé un code à chaque adresse, valable {{minutes}} minutes. Pensez à vérifier vos spams.',
    currentCode: 'Code reçu à l’adresse actuelle',
    newCode: 'Code reçu à la nouvelle adresse',
    resend: 'Renvoyer les codes',
    resent: 'Nouveaux codes envoyés',
    submit: 'Confirmer',
    done: 'Votre e-mail a été modifié',
  },
};
