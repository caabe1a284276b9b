import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { useResendInvitationMutation, type User } from "@/api/generated";
import { RowGroup } from "@/components/card";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { Icon } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { useShowToast } from "@/components/toast";
import { formatDateTime } from "@/utils/format-time";

import { SetPasswordSheet } from "./set-password-sheet";

function InvitationSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const showToast = useShowToast();
  const [resendInvitation] = useResendInvitationMutation();

  async function sendInvitation(): Promise<void> {
    await resendInvitation({ userId: user.id }).unwrap();
    showToast({ title: "Invitation on its way", message: user.email });
    onClose();
  }

  return (
    <ConfirmSheet
      icon="paper-plane"
      tone="info"
      title="Send a new invitation?"
      message={`A new code goes to ${user.email}. The earlier one stops working.`}
      confirmLabel="Send invitation"
      onConfirm={sendInvitation}
      onClose={onClose}
    />
  );
}

export function SignInSection({ user, isOwnAccount }: { user: User; isOwnAccount: boolean }): ReactElement {
  const [openSheet, setOpenSheet] = useState<"invitation" | "password" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const passwordIcon = <Icon name="key-outline" size={22} />;
  return (
    <Section
      title="Sign-in"
      trailing={user.last_sign_in_at ? `Last: ${formatDateTime(user.last_sign_in_at)}` : "Has not signed in yet"}
    >
      <RowGroup>
        {user.status === "invited" && (
          <ListRow
            leading={<Icon name="paper-plane-outline" size={22} color="warning" />}
            title="Resend invitation"
            subtitle="They have not chosen a password"
            onPress={() => setOpenSheet("invitation")}
          />
        )}
        {isOwnAccount ? (
          <ListRow
            leading={passwordIcon}
            title="Change your password"
            onPress={() => router.push("/change-password")}
          />
        ) : (
          <ListRow
            leading={passwordIcon}
            title="Set a password"
            subtitle="For staff with no mailbox"
            onPress={() => setOpenSheet("password")}
          />
        )}
      </RowGroup>
      {openSheet === "invitation" && <InvitationSheet user={user} onClose={closeSheet} />}
      {openSheet === "password" && <SetPasswordSheet user={user} onClose={closeSheet} />}
    </Section>
  );
}
