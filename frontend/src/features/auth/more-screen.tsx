import { router, type Href } from "expo-router";
import type { ReactElement } from "react";

import { useSession } from "@/api/use-session";
import { Avatar } from "@/components/badge";
import { RowGroup } from "@/components/card";
import { Icon, type IconName } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { Pill, type PillProps } from "@/components/pill";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { useAppSelector } from "@/hooks/use-store";
import { selectUnsentCount } from "@/offline/outbox-selectors";
import { joinDetails } from "@/utils/format-text";
import { useUnreadCount } from "@/widgets/inbox-button";
import { ROLES } from "@/widgets/roles";

import { RoleSwitcher } from "./role-switcher";
import { SignOutButton } from "./sign-out-button";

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
