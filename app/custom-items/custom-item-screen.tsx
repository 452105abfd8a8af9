export { NotFoundScreen as CustomItemScreen } from "@/app/navigation/not-found-screen";
