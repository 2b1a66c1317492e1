import type { VNode } from 'preact';
import { PATHS } from '../paths';
import { DialogPage } from '../ui/document';
import { TextField } from '../ui/forms';
import { defineTexts, useTexts } from '../ui/page-context';

const TEXTS = defineTexts({
  en: {
    signInTitle: 'Staff sign-in',
    email: 'Work email',
    sendCode: 'Email me a code',
    codesTitle: 'Enter both codes',
    codeSent: (email: string) => `We sent a code to ${email}.`,
    emailCode: 'Code from the email',
    totpCode: 'Code from your authenticator app',
    totpHint: 'Each code works once. If you have just used it, wait for the next.',
    signIn: 'Sign in',
    restart: 'Ask for a new code',
    enrollmentTitle: 'Set up your authenticator',
    scan: (email: string) =>
      `Scan this with an authenticator app. It protects the account ${email}.`,
    qrCode: 'QR code of the setup key',
    setupKey: 'Or type this key:',
    confirm: 'Confirm',
  },
  fr: {
    signInTitle: 'Connexion de l’équipe',
    email: 'E-mail professionnel',
    sendCode: 'Recevoir un code',
    codesTitle: 'Saisissez les deux codes',
    codeSent: (email) => `Nous avons envoyé un code à ${email}.`,
    emailCode: 'Code reçu par e-mail',
    totpCode: 'Code de votre application d’authentification',
    totpHint: 'Un code ne sert qu’une fois. Si vous venez de l’utiliser, attendez le suivant.',
    signIn: 'Se connecter',
    restart: 'Demander un nouveau code',
    enrollmentTitle: 'Activez la double authentification',
    scan: (email) =>
      `Scannez ce code avec une application d’authentification. Elle protégera le compte ${email}.`,
    qrCode: 'QR code de la clé de configuration',
    setupKey: 'Ou saisissez cette clé\u00a0:',
    confirm: 'Confirmer',
  },
});

function CodeField(props: { name: string; label: string; hint?: string }): VNode {
  return <TextField {...props} inputMode="numeric" autoComplete="one-time-code" />;
}

export function EmailPage(): VNode {
  const texts = useTexts(TEXTS);
  return (
    <DialogPage title={texts.signInTitle}>
      <form class="stack" method="post" action={PATHS.signIn}>
        <TextField name="email" label={texts.email} inputMode="email" autoComplete="email" />
        <button class="button">{texts.sendCode}</button>
      </form>
    </DialogPage>
  );
}

export function CodesPage({ email }: { email: string }): VNode {
  const texts = useTexts(TEXTS);
  return (
    <DialogPage title={texts.codesTitle}>
      <p class="muted">{texts.codeSent(email)}</p>
      <form class="stack" method="post" action={PATHS.signInCodes}>
        <input type="hidden" name="email" value={email} />
        <CodeField name="code" label={texts.emailCode} />
        <CodeField name="totp_code" label={texts.totpCode} hint={texts.totpHint} />
        <button class="button">{texts.signIn}</button>
      </form>
      <a class="button quiet" href={PATHS.signIn}>
        {texts.restart}
      </a>
    </DialogPage>
  );
}

interface EnrollmentPageProps {
  email: string;
  setupKey: string;
  qrCodeUrl: string;
}

export function EnrollmentPage({ email, setupKey, qrCodeUrl }: EnrollmentPageProps): VNode {
  const texts = useTexts(TEXTS);
  return (
    <DialogPage title={texts.enrollmentTitle}>
      <p class="muted">{texts.scan(email)}</p>
      <img class="qr-code" src={qrCodeUrl} alt={texts.qrCode} />
      <p class="small">
        <span class="muted">{texts.setupKey}</span> <code>{setupKey}</code>
      </p>
      <form class="stack" method="post">
        <CodeField name="totp_code" label={texts.totpCode} />
        <button class="button">{texts.confirm}</button>
      </form>
    </DialogPage>
  );
}
