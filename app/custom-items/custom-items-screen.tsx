export { NotFoundScreen as CustomItemsScreen } from "@/app/navigation/not-found-screen";
