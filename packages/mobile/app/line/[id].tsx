export { LineScreen as default } from "@/features/line/components/LineScreen";
