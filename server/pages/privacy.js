import {TOMBSTONE_RETENTION_DAYS} from '../../common/limits.js';
import {SESSION_IDLE_DAYS} from '../auth/limits.js';

export const PRIVACY_PAGE = {
  href: '/privacy',
  label: 'Privacy',
  title: 'Privacy policy',
  summary:
    'Without Pro, your notes stay on your device. With Pro, we keep a copy so that it can sync. We show no ads, use no analytics and sell nothing about you.',
  sections: [
    [
      'Without an account',
      `<p>Your notes, photos, tags and searches are stored on your device, or in your browser, and
      are not sent to us. Your phone’s own backup may include them. Minuted sees only the photos
      that you choose to attach.</p>`,
    ],
    [
      'With an account',
      `<p>To provide your account, we store:</p>
      <ul>
        <li>your email address;</li>
        <li>a record of each sign-in, until you sign out or leave that device unused for
        ${SESSION_IDLE_DAYS} days;</li>
        <li>your subscription’s plan, its end date and the number that Apple or Google gave it.
        We never see your payment details.</li>
      </ul>
      <p>To stop people from guessing sign-in codes, we count attempts for each email address and
      IP address. The counts hold both only in scrambled form, and last about a day.</p>`,
    ],
    [
      'With Pro',
      `<p>Your notes and photos are copied to our server, with the time and time zone of each
      line. Photos lose their location and camera details before we store them.</p>
      <p>Notes are encrypted on their way to us. They are <strong>not end-to-end
      encrypted</strong>, so the people who run the server could technically read them. We use
      them only to back up, sync and share them as you ask, and disclose them only where the law
      requires it.</p>`,
    ],
    [
      'Share links',
      `<p>Anyone who has a link can read the copy of the note that you shared, and can keep what
      they read. We ask search engines not to list it. The link stops working when you revoke it,
      delete the note or no longer have Pro.</p>`,
    ],
    [
      'Crashes and logs',
      `<p>When the app meets an error, it may send a report with the kind of error, its place in
      our code, and your app version, system version and device model. Our server logs which kind
      of request it answered and how long that took. Neither holds your notes, tags, searches or
      email address.</p>`,
    ],
    [
      'Other companies',
      `<p>A hosting provider runs our server and its database. An email provider delivers your
      sign-in codes. Apple or Google takes your payment. Sentry receives crash reports. Like any
      site, those that your device contacts can see its IP address.</p>`,
    ],
    [
      'Deleting',
      `<p>What you delete stays in Recently deleted for ${TOMBSTONE_RETENTION_DAYS} days, unless
      you remove it sooner. Text that an edit on another device replaced stays there until you
      restore or discard it. When Pro ends we keep your synced notes, so that they are there if
      you subscribe again.</p>
      <p>To delete your account, sign in on your phone or <a href="/settings">on the web</a> and
      choose <strong>Delete account</strong> in Settings. Your address, notes, photos and links
      leave our database at once, and leave its backups as those are replaced. The notes on your
      devices stay. Cancel your subscription separately, with Apple or Google.</p>`,
    ],
    [
      'Your copy',
      `<p><strong>Back up to a file</strong>, in Settings, gives you all the notes and photos on
      your device, with or without Pro. You can also ask us what we hold about you, and have it
      corrected or erased.</p>`,
    ],
  ],
};
