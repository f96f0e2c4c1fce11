export { AppRoot as default } from "@/features/shell/components/AppRoot";
