export { StreetScreen as default } from "@/features/search/components/StreetScreen";
