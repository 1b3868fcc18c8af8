import type { FaqTopic } from './faq-entry';

export const ACCOUNT_FAQ: FaqTopic = {
  title: 'Your data and privacy',
  entries: [
    {
      question: 'Who can see my data?',
      answer:
        'Your records are encrypted on your phone and backed up to your account on the Morrow server. That backup is not end-to-end encrypted, so whoever runs the server could read it. The app has no advertising and no analytics.',
      keywords: 'privacy private secure sell tracking',
    },
    {
      question: 'Can I keep Morrow private on a shared phone?',
      answer:
        'Turn on App lock in Settings, and Morrow asks for your phone’s face, fingerprint or passcode check before it opens. Anyone who can pass that check can still get in. Notifications say nothing about periods or fertility unless you turn on details.',
      keywords: 'pin hide touch id biometrics privacy',
    },
    {
      question: 'Does it work without the internet?',
      answer:
        'Yes. Syncing your bracelet, your status, logging and reports all happen on your phone. Anything new is backed up when you are online again, and Backup in Settings shows what is still waiting. You need a connection to sign in or change your password.',
      keywords: 'offline airplane aeroplane flight wifi',
    },
    {
      question: 'Why am I not getting reminders?',
      answer:
        'Open Notifications in Settings and check that reminders are on and that your phone allows them. Morrow sends at most one a day, and only when your period is due or you have not synced. It sends none while you are taking a break.',
      keywords: 'push alerts time',
    },
    {
      question: 'How do I move to a new phone?',
      answer:
        'On the old phone, check in Settings that Backup is up to date. Sign in on the new one and your nights, log and settings come back. If you use App lock, turn it on again there.',
      keywords: 'restore transfer lost',
    },
    {
      question: 'Can I bring my history from another app, or take mine away?',
      answer:
        'Both are in Settings. Import reads a file from Clue, Flo, drip or a spreadsheet saved as CSV. It shows you a preview, never overwrites what you have logged and can be undone. Export saves all your data in one file, which Import can restore, even in a new account.',
      keywords: 'csv json download excel',
    },
    {
      question: 'I have forgotten my password. What now?',
      answer:
        'On the sign-in screen, say that you forgot it, and Morrow emails you a code for setting a new one. That signs out every other phone. If you know your password and want a different one, choose Change password in Settings.',
      keywords: 'reset login',
    },
    {
      question: 'How do I delete my account?',
      answer:
        'Choose Delete account at the end of Settings. This phone is cleared at once, and everything on the server is erased within 30 days, backups included. If you are offline, keep the app installed and open it once you are connected, so that the request can be sent. Removing the app alone does not delete your account.',
      keywords: 'data remove close',
    },
  ],
};
