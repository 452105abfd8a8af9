export { NotFoundScreen as PresetsScreen } from "@/app/navigation/not-found-screen";
