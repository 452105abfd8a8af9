export { NotFoundScreen as RecentlyDeletedScreen } from "@/app/navigation/not-found-screen";
