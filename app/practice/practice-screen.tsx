export { NotFoundScreen as PracticeScreen } from "@/app/navigation/not-found-screen";
