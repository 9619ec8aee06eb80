export const signInStrings = {
  email: {
    title: 'Sign in to Gatepost',
    message:
      "We'll send you a code, so there's no password. If you're new, it also creates your account.",
    label: 'E-mail',
    placeholder: 'name@example.com',
    submit: 'Send code',
  },
  code: {
    title: 'Check your e-mail',
    message: 'Enter the code that we sent to {{email}}.',
    label: 'Code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'New code sent',
    use: 'Use the 6-digit code',
  },
  longCode: {
    label: 'Long code',
    hint: 'Copy it from the same e-mail. It has 20 letters and digits.',
    paste: 'Paste',
    use: 'Use the long code',
  },
  name: {
    title: "What's your name?",
    message: 'People see it when you share a gate with them, or accept theirs.',
    label: 'Your name',
  },
  heldShare: 'Someone shared a gate with you. Sign in to see it.',
  signOutCauses: {
    session_ended:
      'This phone was signed out. Sign in again to get your gates back.',
    account_deleted:
      'Your account was deleted. Signing in again creates a new, empty one.',
    credentials_lost:
      'This phone no longer has its key. Sign in again to get your gates back.',
  },
} as const;
