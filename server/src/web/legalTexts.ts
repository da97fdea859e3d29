/** Both are HTML, already escaped. */
export interface Operator {
  introduction: string;
  contact: string;
}

export function privacyText({ introduction, contact }: Operator): string {
  return `
<p>${introduction} Linnet has no ads and no trackers, and nothing about you is
sold or shared.</p>
<h2>Messages are not end-to-end encrypted</h2>
<p>They are encrypted in transit and stored on the server, so that your history is on every device
you sign in to. The operator is technically able to read them.</p>
<h2>What is stored</h2>
<ul>
<li>From Google: your name, email address and profile picture, and the id that identifies your
account at sign-in.</li>
<li>Your profile: username, display name, bio and photo.</li>
<li>Your messages, photos and reactions, the chats you are in, and when messages reached you and
when you read them.</li>
<li>When you were last online, the chats you muted, the people you blocked, and your reports.</li>
<li>For each signed-in device, a random id, its platform, and when it was last used.</li>
</ul>
<p>Your network address is held in memory for a minute, to limit abuse. Logs hold no message, email
address or search. Linnet does not read your contacts or your location, and removes a photo's
metadata before storing it.</p>
<h2>Who sees it</h2>
<p>Anyone on this server can see your profile and, unless you block them, when you were last online.
A chat's members see its messages, and someone added to a group sees its history. No other member
sees your email address. The operator sees reports and the messages that they name. The app contacts
only this server and, at sign-in, Google.</p>
<h2>Your choices</h2>
<p>On Profile you can export your data, or <a href="/delete-account">delete your account</a>. Until
then, your data is kept. For anything else, write to ${contact}.</p>`;
}

export function termsText({ introduction, contact }: Operator): string {
  return `
<p>${introduction} By using Linnet you agree to these terms.</p>
<h2>Your account</h2>
<p>You sign in with a Google account, and must be old enough to manage one yourself where you live.
What you send stays yours. You let the operator store it and deliver it to the people you chose.</p>
<h2>What is not allowed</h2>
<p>Harassment, threats, spam, pretending to be someone else, unlawful content, and attacks on the
service are not tolerated. You can block and report anyone from the app. The operator may remove an
account that breaks these terms.</p>
<h2>The service</h2>
<p>Linnet is provided as it is, with no warranty as far as the law allows, and may change or end.
Don't rely on it in an emergency: it cannot alert you while the app is closed.</p>
<h2>Leaving</h2>
<p>You can <a href="/delete-account">delete your account</a> at any time. With questions, write to
${contact}.</p>`;
}

export function deleteAccountText({ contact }: Operator): string {
  return `
<ol>
<li>Open Linnet on your phone, or <a href="/profile">in this browser</a>, and sign in.</li>
<li>On Profile, choose Delete Account.</li>
<li>Type DELETE, and choose Delete.</li>
</ol>
<p>It takes effect at once and cannot be undone. If you cannot sign in, write to ${contact}.</p>
<h2>What goes</h2>
<p>Your name, email address, Google id, username, bio and photo; every message, photo and reaction
that you sent; and your receipts, devices, blocks, mutes and reports. You leave all your groups.
Other people's devices drop your messages when they next connect.</p>
<h2>What stays</h2>
<p>What other people wrote, and the names and photos of groups. Notices such as who added whom stay,
with “Deleted user” for your name. A backup made earlier holds your data until the operator discards
it.</p>`;
}
