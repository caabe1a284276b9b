import { router } from "expo-router";
import type { ReactElement } from "react";

import { roleSelected } from "@/api/session-slice";
import { useSession } from "@/api/use-session";
import { Badge } from "@/components/badge";
import { RowGroup } from "@/components/card";
import { ListRow, SelectionMark } from "@/components/list-row";
import { Section } from "@/components/section";
import { useAppDispatch } from "@/hooks/use-store";
import { ROLES } from "@/widgets/roles";

export function RoleSwitcher(): ReactElement {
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
