export type LegalSection = { heading: string; text: string };

export const PRIVACY_SECTIONS: readonly LegalSection[] = [
  {
    heading: 'We collect nothing',
    text: 'Rowhelm has no server, account, analytics or advertising. Its makers never receive your tokens, queries or data.',
  },
  {
    heading: 'Your tokens',
    text: 'Access tokens are kept in this phone’s secure storage. They do not move to another device, and they are sent only to Supabase.',
  },
  {
    heading: 'What stays on this phone',
    text: 'Profile names, settings, playbooks, your SQL draft, the last 500 runs, and a copy of your project and organization lists. Passwords in SQL are removed from the draft and the history.',
  },
  {
    heading: 'What is never stored',
    text: 'Table rows, query results, API keys, expiring links and members’ email addresses.',
  },
  {
    heading: 'What leaves this phone',
    text: 'Requests to Supabase, purchases through your app store, and whatever you choose to copy, share or download.',
  },
  {
    heading: 'Deleting your data',
    text: 'Deleting a profile removes its token, cached lists and history. Delete your profiles before you uninstall, because iOS can keep secure storage after an app is removed.',
  },
];

export const TERMS_SECTIONS: readonly LegalSection[] = [
  {
    heading: 'Using Rowhelm',
    text: 'You may use Rowhelm with Supabase accounts that you are allowed to manage. Supabase’s own terms apply to everything you do there.',
  },
  {
    heading: 'Your changes are real',
    text: 'SQL, row edits, file changes and incident actions apply to your live projects, and many cannot be undone. You are responsible for them and for keeping backups.',
  },
  {
    heading: 'Subscriptions',
    text: 'Pro and Business are billed by your app store, monthly or yearly. They renew at the price shown unless you cancel at least 24 hours before the period ends. Cancellations and refunds go through the store.',
  },
  {
    heading: 'When a subscription ends',
    text: 'Nothing is deleted. Profiles beyond the Free limit are locked, and playbooks stay readable.',
  },
  {
    heading: 'No warranty',
    text: 'Rowhelm is provided as it is. As far as the law allows, its makers are not liable for lost data or downtime. Your app store’s standard licence also applies.',
  },
  {
    heading: 'Not affiliated',
    text: 'Rowhelm is an independent app. It is not affiliated with or endorsed by Supabase.',
  },
];
