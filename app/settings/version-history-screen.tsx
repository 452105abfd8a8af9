export { NotFoundScreen as VersionHistoryScreen } from "@/app/navigation/not-found-screen";
