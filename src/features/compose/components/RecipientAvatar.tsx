import type { Recipient } from "core/database/schema";
import { Avatar } from "shared/components/Avatar";

interface RecipientAvatarProps {
  recipient: Recipient;
  size?: number;
}

export function RecipientAvatar({ recipient, size }: RecipientAvatarProps) {
  return (
    <Avatar
      seed={recipient.contactId ?? recipient.phoneNumber}
      name={recipient.displayName}
      size={size}
    />
  );
}
