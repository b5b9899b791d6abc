import { configureStore } from "@reduxjs/toolkit";
import { syncSlice } from "./syncSlice.js";

export const createStore = () => configureStore({ reducer: { sync: syncSlice.reducer } });
