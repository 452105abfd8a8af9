export { NotFoundScreen as SettingsScreen } from "@/app/navigation/not-found-screen";
