export { FavoritesScreen as default } from "@/features/favorites/components/FavoritesScreen";
