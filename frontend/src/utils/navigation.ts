import { router, type Href } from "expo-router";

/** Goes back, or to the home tab when a link opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes the screens above the tabs, and shows the tab at `href`. */
export function navigateToTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
