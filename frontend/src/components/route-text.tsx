import { Fragment, type ReactElement } from "react";

import { Text, type TextProps } from "./text";

const NO_BREAK_SPACE = "\u00A0";
const MAX_UNBROKEN_NAME_LENGTH = 12;

function preventShortNameBreak(name: string): string {
  return name.length <= MAX_UNBROKEN_NAME_LENGTH ? name.replaceAll(" ", NO_BREAK_SPACE) : name;
}

/** "North Camp → Head Office" */
export function RouteText({ names, variant = "strong", ...props }: { names: string[] } & TextProps): ReactElement {
  return (
    <Text variant={variant} {...props}>
      {names.map((name, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant={variant} color="accent">
              {` →${NO_BREAK_SPACE}`}
            </Text>
          )}
          {preventShortNameBreak(name)}
        </Fragment>
      ))}
    </Text>
  );
}
