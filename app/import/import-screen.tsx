export { NotFoundScreen as ImportScreen } from "@/app/navigation/not-found-screen";
