import type * as en from '../en';

export const signIn: typeof en.signIn = {
  title: 'Bei Ferrule anmelden',
  tagline: 'Ihre Preise, Bestände und das ganze Sortiment auf jeder Baustelle.',
  customerNumber: 'Kundennummer',
  customerNumberRequired: 'Bitte Kundennummer eingeben. Sie steht auf jeder Rechnung.',
  username: 'Benutzername',
  usernameRequired: 'Bitte Benutzernamen eingeben.',
  password: 'Passwort',
  passwordRequired: 'Bitte Passwort eingeben.',
  passwordToggle: { showLabel: 'Passwort anzeigen', hideLabel: 'Passwort verbergen' },
  submit: 'Anmelden',
  unreachable: 'Der Shop ist nicht erreichbar. Prüfen Sie den Empfang und versuchen Sie es erneut.',
  noAccount: 'Noch kein Konto?',
  becomeCustomer: 'Kunde werden',
  sendFeedback: 'Feedback senden',
  privacyPolicy: 'Datenschutzerklärung',
  signOutReasons: {
    sessionExpired:
      'Ihre Sitzung ist abgelaufen. Bitte melden Sie sich neu an. Ihr Warenkorb bleibt erhalten.',
    biometricsFailed: 'Sie wurden nicht erkannt. Bitte melden Sie sich mit Ihrem Passwort an.',
    enrolmentChanged:
      'Die Gesichter oder Fingerabdrücke auf diesem Gerät wurden geändert. Bitte melden Sie sich mit Ihrem Passwort an.',
  },
  unlock: {
    title: 'Willkommen zurück',
    buttons: { face: 'Mit Gesicht entsperren', fingerprint: 'Mit Fingerabdruck entsperren' },
    prompt: 'Ferrule entsperren',
    notRecognized: 'Nicht erkannt. Versuchen Sie es erneut oder nutzen Sie Ihr Passwort.',
    unavailable: 'Biometrisches Entsperren ist nicht verfügbar. Bitte nutzen Sie Ihr Passwort.',
    usePassword: 'Passwort verwenden',
  },
  biometricOffer: {
    titles: { face: 'Gesichtserkennung nutzen?', fingerprint: 'Fingerabdruck nutzen?' },
    message: 'Dann entsperren Sie Ferrule ohne Passwort. Das können Sie im Konto jederzeit ändern.',
    accept: 'Einschalten',
    decline: 'Nicht jetzt',
    failed: 'Das biometrische Entsperren ließ sich nicht einschalten.',
  },
  registration: {
    title: 'Sie brauchen ein Kundenkonto',
    message:
      'Ferrule ist für Kunden aus Handwerk und Industrie. Registrieren Sie sich online oder in Ihrer Niederlassung.',
    benefits: {
      prices: { title: 'Ihre Nettopreise', subtitle: 'Ihre Konditionen auf jeden Artikel' },
      stock: { title: 'Aktuelle Bestände', subtitle: 'Für Lieferung und Abholung' },
      team: { title: 'Ein Konto fürs Team', subtitle: 'Gemeinsame Merklisten, Aufträge und Angebote' },
    },
    register: 'Online registrieren',
    findBranch: 'Niederlassung finden',
    contactRepresentative: 'Ihr Ansprechpartner vor Ort richtet Ihnen gern ein Konto ein.',
  },
  consent: {
    title: 'Nutzungsdaten teilen?',
    message:
      'Mit Ihrer Erlaubnis messen wir, wie die App genutzt wird. Wenn Sie ablehnen, funktioniert alles genauso.',
    points: {
      usage: { title: 'Was wir messen', subtitle: 'Welche Seiten und Funktionen genutzt werden' },
      identifier: {
        title: 'Eine zufällige Kennung',
        subtitle: 'Für dieses Gerät erzeugt und nur an unseren Server gesendet',
      },
      choice: { title: 'Ihre Entscheidung', subtitle: 'Jederzeit im Konto änderbar' },
    },
    allow: 'Erlauben',
    decline: 'Ablehnen',
  },
};
