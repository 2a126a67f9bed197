export const signIn = {
  title: 'Sign in to Ferrule',
  tagline: 'Your prices, live stock and the whole range, wherever the job is.',
  customerNumber: 'Customer number',
  customerNumberRequired: 'Enter your customer number. It is on every invoice.',
  username: 'User name',
  usernameRequired: 'Enter your user name.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  passwordToggle: { showLabel: 'Show password', hideLabel: 'Hide password' },
  submit: 'Sign in',
  unreachable: 'We cannot reach the shop. Check your signal and try again.',
  noAccount: 'No account yet?',
  becomeCustomer: 'Become a customer',
  sendFeedback: 'Send feedback',
  privacyPolicy: 'Privacy policy',
  signOutReasons: {
    sessionExpired: 'Your session has ended. Sign in again. Your cart is still here.',
    biometricsFailed: 'We could not recognise you. Sign in with your password.',
    enrolmentChanged: 'The faces or fingerprints on this device have changed. Sign in with your password.',
  },
  unlock: {
    title: 'Welcome back',
    buttons: { face: 'Unlock with face', fingerprint: 'Unlock with fingerprint' },
    prompt: 'Unlock Ferrule',
    notRecognized: 'Not recognised. Try again or use your password.',
    usePassword: 'Use password',
  },
  biometricOffer: {
    titles: { face: 'Unlock with your face?', fingerprint: 'Unlock with your fingerprint?' },
    message:
      'Ferrule then opens only for you, with no password to type on site. You can change this in Account.',
    accept: 'Turn on',
    decline: 'Not now',
    failed: 'Biometric unlock could not be turned on.',
  },
  registration: {
    title: 'You need a customer account',
    message:
      'Ferrule is for trade and industry customers. Register online, or let your local branch set you up.',
    benefits: {
      prices: { title: 'Your own net prices', subtitle: 'The terms agreed with us, on every article' },
      stock: { title: 'Live stock', subtitle: 'For delivery and for pickup at your branch' },
      team: { title: 'One account for the team', subtitle: 'Shared lists, orders and quotes' },
    },
    register: 'Register online',
    findBranch: 'Find a branch',
    contactRepresentative: 'Ask your local representative to open an account for you.',
  },
  consent: {
    title: 'Help us improve Ferrule?',
    message: 'With your permission we measure how the app is used. Everything works the same if you decline.',
    points: {
      usage: { title: 'What we measure', subtitle: 'Which screens and features are used' },
      identifier: {
        title: 'A random identifier',
        subtitle: 'Made for this device and sent only to our own server',
      },
      choice: { title: 'Your choice', subtitle: 'Change it at any time in Account' },
    },
    allow: 'Allow',
    decline: 'Decline',
  },
};
