export { NotFoundScreen as PlaybooksScreen } from "@/app/navigation/not-found-screen";
