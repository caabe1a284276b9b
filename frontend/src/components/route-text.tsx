import { Fragment, type ReactElement } from "react";

import { Text, type TextProps } from "./text";

/** "North Camp → Head Office" */
export function RouteText({ names, variant = "strong", ...props }: { names: string[] } & TextProps): ReactElement {
  return (
    <Text variant={variant} {...props}>
      {names.map((name, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant={variant} color="accent">
              {" → "}
            </Text>
          )}
          {name}
        </Fragment>
      ))}
    </Text>
  );
}
