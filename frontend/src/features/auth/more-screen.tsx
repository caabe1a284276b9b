import { router, type Href } from "expo-router";
import { useState, type ReactElement } from "react";

import { roleSelected } from "@/api/session-slice";
import { useSession } from "@/api/use-session";
import { Avatar, Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/card";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { Icon, type IconName } from "@/components/icon";
import { ListRow, SelectionMark } from "@/components/list-row";
import { Pill, type PillProps } from "@/components/pill";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectUnsentCount } from "@/offline/outbox-selectors";
import { formatCount, joinDetails } from "@/utils/format-text";
import { useUnreadCount } from "@/widgets/inbox-button";
import { ROLES } from "@/widgets/roles";

import { signOut } from "./session-thunks";

function RoleSwitcher(): ReactElement {
  const dispatch = useAppDispatch();
  const { profile, activeRole } = useSession();
  return (
    <Section title="Working as">
      {profile.roles.map((role) => {
        const { label, description, icon, tabNames } = ROLES[role];
        const isSelected = role === activeRole;
        return (
          <RowGroup key={role} tone={isSelected ? "accent" : undefined}>
            <ListRow
              leading={<Badge icon={icon} tone={isSelected ? "accent" : "info"} />}
              title={label}
              subtitle={description}
              trailing={<SelectionMark isSelected={isSelected} />}
              selection={{ role: "radio", isSelected }}
              onPress={() => {
                dispatch(roleSelected(role));
                router.navigate(`/${tabNames[0]}`);
              }}
            />
          </RowGroup>
        );
      })}
    </Section>
  );
}

function MenuRow({
  icon,
  title,
  href,
  pill,
}: {
  icon: IconName;
  title: string;
  href: Href;
  pill?: PillProps | false;
}): ReactElement {
  return (
    <ListRow
      leading={<Icon name={icon} size={22} />}
      title={title}
      trailing={pill && <Pill {...pill} />}
      hasChevron
      onPress={() => router.push(href)}
    />
  );
}

function SignOutButton({ unsentCount }: { unsentCount: number }): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentMessage = `${formatCount(unsentCount, "unsent record is", "unsent records are")} kept on this phone, and sent when you sign in here again.`;
  return (
    <>
      <Button label="Sign out" icon="log-out-outline" variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          icon="log-out"
          tone={unsentCount > 0 ? "warning" : "info"}
          title="Sign out?"
          message={unsentCount > 0 ? unsentMessage : "You need a connection and your password to sign in again."}
          confirmLabel="Sign out"
          cancelLabel="Stay signed in"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function MoreScreen(): ReactElement {
  const { profile, activeRole } = useSession();
  const hasSeveralRoles = profile.roles.length > 1;
  const unreadCount = useUnreadCount();
  const unsentCount = useAppSelector(selectUnsentCount);
  const hasOutbox = unsentCount > 0 || profile.roles.some((role) => ["driver", "clerk", "inspector"].includes(role));

  return (
    <Screen>
      <ScreenHeader isTab title="More" subtitle={hasSeveralRoles ? "Your account and roles" : "Your account"} />
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={profile.name} size={56} />}
            title={<Text variant="heading">{profile.name}</Text>}
            subtitle={joinDetails(
              !hasSeveralRoles && ROLES[activeRole].label,
              profile.employee_number,
              profile.hub_name,
            )}
          />
        </RowGroup>
        {hasSeveralRoles && <RoleSwitcher />}
        <Section title="Account">
          <RowGroup>
            <MenuRow
              icon="notifications-outline"
              title="Inbox"
              href="/notifications"
              pill={unreadCount > 0 && { label: `${unreadCount} new`, tone: "accent" }}
            />
            {hasOutbox && (
              <MenuRow
                icon="cloud-upload-outline"
                title="Outbox"
                href="/saved-records"
                pill={unsentCount > 0 && { label: `${unsentCount} unsent`, tone: "warning" }}
              />
            )}
            <MenuRow icon="key-outline" title="Change password" href="/change-password" />
            <MenuRow icon="shield-checkmark-outline" title="Privacy notice" href="/privacy" />
            {profile.roles.includes("administrator") && (
              <MenuRow icon="create-outline" title="Publish a new notice" href="/privacy-editor" />
            )}
          </RowGroup>
        </Section>
        <SignOutButton unsentCount={unsentCount} />
      </ScrollBody>
    </Screen>
  );
}
