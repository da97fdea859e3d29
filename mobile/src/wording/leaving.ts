/** What follows from your leaving a group with these members. */
export function leavingText(members: readonly { isMe: boolean; isAdmin: boolean }[]): string {
  const others = members.filter(({ isMe }) => !isMe);
  if (others.length === 0)
    return 'You are its last member, so the group and its messages are deleted.';
  const loss = 'You lose access to its messages, and only an admin can add you again.';
  if (others.some(({ isAdmin }) => isAdmin)) return loss;
  return `${loss} The member who has been here longest becomes admin.`;
}
