export { HomeRedirect as default } from "@/shell/tabs-layout";
