export { StopScreen as default } from "@/features/stop/components/StopScreen";
