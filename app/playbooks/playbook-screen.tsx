export { NotFoundScreen as PlaybookScreen } from "@/app/navigation/not-found-screen";
