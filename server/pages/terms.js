export const TERMS_PAGE = {
  href: '/terms',
  label: 'Terms',
  title: 'Terms of use',
  summary:
    'What you write is yours. Writing is free, Pro is a subscription that you can cancel at any time, and the notes on your device stay with you either way.',
  sections: [
    [
      'Your notes',
      `<p>You keep every right to what you write and attach. If you use Pro, you allow us to store
      and transmit it, only to back it up, sync it and show the links that you create. The
      <a href="/privacy">privacy policy</a> has the details.</p>`,
    ],
    [
      'Your account',
      `<p>You sign in with a code that we email to you, so anyone who can read your email can
      open your account. Keep that address secure. You can delete the account in Settings at any
      time.</p>`,
    ],
    [
      'Minuted Pro',
      `<p>Pro adds cloud backup, sync, share links and extra themes. You buy it through the App
      Store or Google Play, at the price shown before you confirm. One subscription covers one
      account, on all of its devices. Storage for photos and links has limits, and the app tells
      you if you reach one.</p>
      <p>The subscription <strong>renews automatically</strong> each month or year until you
      cancel it in your store’s subscription settings. On the App Store, cancel at least 24 hours
      before it renews. Deleting the app or your account does not cancel it. Refunds are handled
      by the store, under its rules.</p>`,
    ],
    [
      'When Pro ends',
      `<p>If you cancel, Pro lasts to the end of the period that you paid for. Then sync stops,
      your share links stop opening and a Pro theme changes to Light. You can still read, edit,
      search and export every note on your device.</p>`,
    ],
    [
      'Fair use',
      `<p>Don’t use share links for anything that is illegal or that you have no right to share.
      Don’t try to reach other people’s notes or to overload the service. We may remove a link or
      close an account that does.</p>`,
    ],
    [
      'No guarantee',
      `<p>Minuted is provided as it is. It can have faults, and the server can be unavailable.
      Without Pro, your device holds the only copy of your notes, so back them up to a file now
      and then.</p>
      <p>As far as the law allows, our liability is limited to what you paid for Minuted in the
      last twelve months. These terms take away none of your legal rights as a consumer.</p>`,
    ],
    [
      'Changes',
      `<p>Before a change to these terms reduces your rights, and before we would close the
      service, we will email everyone who has an account.</p>`,
    ],
  ],
};
