// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
    "/api/v1/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Delete the caller's account and everything in it, at once. */
        delete: operations["accountDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Exchange an Apple ID token and its raw nonce for a session. */
        post: operations["authAppleCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Exchange a Google ID token for a session. */
        post: operations["authGoogleCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/magic-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description E-mail a sign-in link, whether or not the address has an account. */
        post: operations["authMagicLinksCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/magic-links/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Describe a sign-in link without consuming it. */
        post: operations["authMagicLinksLookupCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/magic-links/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Exchange a link's token for a session. The first sign-in creates the account. */
        post: operations["authMagicLinksRedeemCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Sign out: revoke the caller's session token. */
        delete: operations["authSessionDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The readers whom the caller blocks. */
        get: operations["blocksList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/blocks/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Block a reader and end the follows in both directions. */
        put: operations["blocksUpdate"];
        post?: never;
        delete: operations["blocksDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/catalog": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description List the entries that best match a title, an author or an ISBN. */
        get: operations["catalogList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/catalog/{catalogBookId}/own-review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Publish the caller's review, or replace it. */
        put: operations["catalogOwnReviewUpdate"];
        post?: never;
        delete: operations["catalogOwnReviewDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/catalog/{catalogBookId}/ratings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Return an entry with its community rating and the caller's review. */
        get: operations["catalogRatingsRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/catalog/{catalogBookId}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The other readers' reviews of an entry, newest first. */
        get: operations["catalogReviewsList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/club-invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description List the invite links that the caller can revoke. */
        get: operations["clubInvitesList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/club-invites/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Shows and joins the club of a link: a public club's `slug` or an invite's `token`. */
        get: operations["clubInvitesRetrieve"];
        put?: never;
        /** @description Shows and joins the club of a link: a public club's `slug` or an invite's `token`. */
        post: operations["clubInvitesCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["clubsList"];
        put?: never;
        post: operations["clubsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["clubsRetrieve"];
        put?: never;
        post?: never;
        delete: operations["clubsDestroy"];
        options?: never;
        head?: never;
        patch: operations["clubsPartialUpdate"];
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/bans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["clubsBansList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/bans/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Let a removed member join again. */
        delete: operations["clubsBansDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["clubsEventsList"];
        put?: never;
        post: operations["clubsEventsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/events/{eventId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["clubsEventsUpdate"];
        post?: never;
        delete: operations["clubsEventsDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/invite": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["clubsInviteCreate"];
        delete: operations["clubsInviteDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["clubsMembersList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["clubsMembersUpdate"];
        post?: never;
        /** @description Leave the club or, as an admin, remove another member, who then cannot rejoin. */
        delete: operations["clubsMembersDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/polls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["clubsPollsList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/reads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["clubsReadsList"];
        put?: never;
        post: operations["clubsReadsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/reads/{readId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["clubsReadsUpdate"];
        post?: never;
        delete: operations["clubsReadsDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/reads/{readId}/acknowledgement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Record that the caller planned for, or declined, this end date of a followed read. */
        put: operations["clubsReadsAcknowledgementUpdate"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/reads/{readId}/opt-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["clubsReadsOptInUpdate"];
        post?: never;
        delete: operations["clubsReadsOptInDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/{clubId}/reads/{readId}/pace": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["clubsReadsPaceRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/at-risk": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description List the clubs that deleting the caller's account would delete. */
        get: operations["clubsAtRiskList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/clubs/schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Return the events of the caller's clubs and the reads followed, from a year ago on. */
        get: operations["clubsScheduleRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The updates of the readers whom the caller follows, newest first. */
        get: operations["feedList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/follow-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The readers who wait for the caller's approval. */
        get: operations["followRequestsList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/follow-summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["followSummaryRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/followers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The caller's followers. */
        get: operations["followersList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/followers/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Approve a request. */
        put: operations["followersUpdate"];
        post?: never;
        /** @description Remove a follower, or decline a request. */
        delete: operations["followersDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/following": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The readers whom the caller follows or has asked to follow. */
        get: operations["followingList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/following/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Follow a public profile, or ask to follow a private one. */
        put: operations["followingUpdate"];
        post?: never;
        /** @description Unfollow, or withdraw a request. */
        delete: operations["followingDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Answer 200 when the database accepts queries, and 503 otherwise. */
        get: operations["healthRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description List the caller's profile, book and card links. */
        get: operations["linksList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/links/books/{bookId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["linksBooksUpdate"];
        post?: never;
        delete: operations["linksBooksDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/links/cards/{annotationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["linksCardsUpdate"];
        post?: never;
        delete: operations["linksCardsDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/links/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["linksProfileUpdate"];
        post?: never;
        delete: operations["linksProfileDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/poll-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description List the poll links that the caller can revoke. */
        get: operations["pollLinksList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/poll-links/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Give the caller access to the poll of a link, until the link is revoked. */
        post: operations["pollLinksCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/polls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["pollsList"];
        put?: never;
        post: operations["pollsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/polls/{pollId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["pollsRetrieve"];
        put?: never;
        post?: never;
        delete: operations["pollsDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/polls/{pollId}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["pollsCloseCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/polls/{pollId}/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["pollsLinkCreate"];
        delete: operations["pollsLinkDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/polls/{pollId}/next-read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["pollsNextReadCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/polls/{pollId}/vote": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["pollsVoteUpdate"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["profileRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/public-clubs/{slug}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Shows and joins the club of a link: a public club's `slug` or an invite's `token`. */
        get: operations["publicClubsRetrieve"];
        put?: never;
        /** @description Shows and joins the club of a link: a public club's `slug` or an invite's `token`. */
        post: operations["publicClubsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/readers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The public profiles whose name holds every word of `query`, whatever its accents. */
        get: operations["readersList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/readers/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["readersRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/readers/{userId}/books": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The books with one status that the caller sees on a profile. */
        get: operations["readersBooksList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/readers/{userId}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description A reader's reviews of the books that the caller sees on their profile. */
        get: operations["readersReviewsList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Report content that the caller can see to the moderators. */
        post: operations["reportsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/shared/books/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["sharedBooksRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/shared/cards/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["sharedCardsRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/shared/readers/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["sharedReadersRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Return the next page of the caller's records that changed after `cursor`. */
        get: operations["syncPullRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Store a device's changes and deletions. Repeating a push is safe. */
        post: operations["syncPushCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/uploads/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Download a file that the caller owns or may see. */
        get: operations["uploadsRetrieve"];
        /** @description Store the request body under an id made on the device. Repeating it changes nothing. */
        put: operations["uploadsUpdate"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ActiveLink: {
            token: string;
            /**
             * @description * `profile` - profile
             *     * `book` - book
             *     * `card` - card
             * @enum {string}
             */
            kind: "profile" | "book" | "card";
            /**
             * Format: uuid
             * @description The id of the user, book or annotation.
             */
            targetId: string;
            title: string;
        };
        AppleSignInRequest: {
            idToken: string;
            nonce: string;
            authorizationCode: string;
            /** @description Apple reveals it only on the first authorization. */
            name: string;
        };
        /** @description An edition, with its catalog entry when the app knows one. */
        BookChoiceRequest: {
            title: string;
            authors?: string[];
            isbn?: string | null;
            pageCount?: number | null;
            chapterCount?: number | null;
            genre?: string | null;
            /** Format: uuid */
            coverMediaId?: string | null;
            /** Format: uuid */
            catalogBookId?: string | null;
        };
        BookRatings: {
            catalogBook: components["schemas"]["ListedEntry"] | null;
            /** Format: double */
            averageRating: number | null;
            reviewCount: number;
            /** @description The counts of the ratings 1 to 5. */
            distribution: number[];
            ownReview: components["schemas"]["ReviewText"] | null;
        };
        BookReview: {
            /** Format: uuid */
            id: string;
            rating: number;
            body: string;
            /** Format: date-time */
            createdAt: string;
            author: components["schemas"]["Reader"];
            isProfileVisible: boolean;
        };
        /** @description Names a `UserBook` to other readers. */
        BookTitle: {
            title: string;
            authors: string[];
            catalogBook: components["schemas"]["ListedEntry"] | null;
        };
        CardImageRequest: {
            /** Format: uuid */
            imageMediaId: string;
        };
        CatalogBook: {
            /** Format: uuid */
            readonly id: string;
            readonly title: string;
            readonly authors: string[];
            readonly isbn: string | null;
            readonly pageCount: number | null;
            readonly chapterCount: number | null;
            readonly genre: string | null;
            /** Format: uuid */
            readonly coverMediaId: string | null;
        };
        CatalogSearchResult: {
            /** Format: uuid */
            readonly id: string;
            readonly title: string;
            readonly authors: string[];
            readonly isbn: string | null;
            readonly pageCount: number | null;
            readonly chapterCount: number | null;
            readonly genre: string | null;
            /** Format: uuid */
            readonly coverMediaId: string | null;
            /** Format: double */
            readonly averageRating: number | null;
            readonly reviewCount: number;
        };
        /** @description What the holder of a link sees before joining. */
        Club: {
            /** Format: uuid */
            id: string;
            name: string;
            description: string;
            isPublic: boolean;
            memberCount: number;
            /**
             * @description * `admin` - Admin
             *     * `member` - Member
             * @enum {string|null}
             */
            role: "admin" | "member" | null;
            currentReads: components["schemas"]["ClubReadSummary"][];
            slug: string;
            /** @description Null unless the caller is admin. */
            readonly inviteToken: string | null;
        };
        ClubAcknowledgementRequest: {
            /** Format: date */
            endDate: string;
        };
        ClubBan: {
            reader: components["schemas"]["Reader"];
        };
        ClubEvent: {
            /** Format: uuid */
            readonly id: string;
            title: string;
            /** Format: date-time */
            startsAt: string;
        };
        ClubEventRequest: {
            title: string;
            /** Format: date-time */
            startsAt: string;
        };
        ClubInputRequest: {
            name: string;
            description?: string;
            isPublic?: boolean;
        };
        ClubLink: {
            /**
             * Format: uuid
             * @description The id of the club or the poll.
             */
            id: string;
            title: string;
            token: string;
        };
        ClubMember: {
            /**
             * @description * `admin` - Admin
             *     * `member` - Member
             * @enum {string}
             */
            role: "admin" | "member";
            reader: components["schemas"]["Reader"];
            /** Format: date-time */
            joinedAt: string;
            isProfileVisible: boolean;
        };
        ClubOptInRequest: {
            /** Format: uuid */
            bookId: string;
        };
        ClubPace: {
            figures: components["schemas"]["ClubPaceFigures"] | null;
        };
        ClubPaceFigures: {
            readerCount: number;
            lowerQuartile: number;
            median: number;
            upperQuartile: number;
        };
        ClubRead: {
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            /** Format: uuid */
            id: string;
            book: components["schemas"]["CatalogBook"];
            /**
             * Format: uuid
             * @description The copy with which the caller follows the read.
             */
            ownBookId: string | null;
        };
        ClubReadDatesRequest: {
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
        };
        ClubReadSummary: {
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            /** Format: uuid */
            id: string;
            book: components["schemas"]["CatalogBook"];
        };
        ClubRoleRequest: {
            /**
             * @description * `admin` - Admin
             *     * `member` - Member
             * @enum {string}
             */
            role: "admin" | "member";
        };
        ClubSchedule: {
            events: components["schemas"]["ScheduledClubEvent"][];
            followedReads: components["schemas"]["FollowedClubRead"][];
        };
        /** @description What the holder of a link sees before joining. */
        ClubSummary: {
            /** Format: uuid */
            id: string;
            name: string;
            description: string;
            isPublic: boolean;
            memberCount: number;
            /**
             * @description * `admin` - Admin
             *     * `member` - Member
             * @enum {string|null}
             */
            role: "admin" | "member" | null;
            currentReads: components["schemas"]["ClubReadSummary"][];
        };
        Credentials: {
            /** Format: uuid */
            userId: string;
            /** Format: email */
            email: string | null;
            token: string;
        };
        EmailAddressRequest: {
            /** Format: email */
            email: string;
        };
        FeedEvent: {
            /** Format: uuid */
            id: string;
            /**
             * @description * `started` - Started
             *     * `progress` - Progress
             *     * `finished` - Finished
             *     * `review` - Review
             * @enum {string}
             */
            kind: "started" | "progress" | "finished" | "review";
            actor: components["schemas"]["Reader"];
            book: components["schemas"]["VisibleBook"];
            progress: components["schemas"]["VisibleProgress"];
            review: components["schemas"]["ReviewText"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        Follow: {
            /**
             * @description * `none` - None
             *     * `requested` - Requested
             *     * `following` - Following
             * @enum {string}
             */
            readonly followState: "none" | "requested" | "following";
        };
        FollowRequest: {
            /** @description The link token of a private profile. */
            token?: string;
        };
        FollowSummary: {
            followers: number;
            following: number;
            requests: number;
        };
        FollowedClubRead: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            clubId: string;
            clubName: string;
            title: string;
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            /** Format: uuid */
            bookId: string;
            /** Format: date */
            acknowledgedEndDate: string;
        };
        GoogleSignInRequest: {
            idToken: string;
        };
        Health: {
            /**
             * @description * `ok` - ok
             * @enum {string}
             */
            status: "ok";
        };
        /** @description A catalog entry, or null for an unlisted one. */
        ListedEntry: {
            /** Format: uuid */
            readonly id: string;
            readonly title: string;
            readonly authors: string[];
            readonly isbn: string | null;
            readonly pageCount: number | null;
            readonly chapterCount: number | null;
            readonly genre: string | null;
            /** Format: uuid */
            readonly coverMediaId: string | null;
        };
        /** @description Needs `follow_states`, the caller's state by user id, in its context. */
        ListedReader: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** Format: uuid */
            avatarMediaId: string | null;
            /**
             * @description * `none` - None
             *     * `requested` - Requested
             *     * `following` - Following
             * @enum {string}
             */
            readonly followState: "none" | "requested" | "following";
        };
        MagicLink: {
            /** Format: email */
            email: string;
            isRedeemable: boolean;
        };
        MagicLinkTokenRequest: {
            token: string;
        };
        NewClubReadRequest: {
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            book: components["schemas"]["BookChoiceRequest"];
        };
        NewPollOptionRequest: {
            /**
             * @description * `text` - Text
             *     * `book` - Book
             *     * `image` - Image
             * @enum {string}
             */
            kind: "text" | "book" | "image";
            label?: string;
            book?: components["schemas"]["BookChoiceRequest"];
            /** Format: uuid */
            imageMediaId?: string;
        };
        NewPollRequest: {
            /** Format: uuid */
            clubId?: string | null;
            question: string;
            /** Format: date-time */
            closesAt: string;
            options: components["schemas"]["NewPollOptionRequest"][];
        };
        OwnProfile: {
            /** Format: uuid */
            readonly userId: string;
            /** Format: email */
            readonly email: string | null;
            readonly displayName: string;
            /** Format: uuid */
            readonly avatarMediaId: string | null;
            readonly isPublic: boolean;
            /** Format: date-time */
            readonly createdAt: string;
        };
        PaginatedBookReviewList: {
            results: components["schemas"]["BookReview"][];
            nextCursor: string | null;
        };
        PaginatedClubBanList: {
            results: components["schemas"]["ClubBan"][];
            nextCursor: string | null;
        };
        PaginatedClubList: {
            results: components["schemas"]["Club"][];
            nextCursor: string | null;
        };
        PaginatedClubMemberList: {
            results: components["schemas"]["ClubMember"][];
            nextCursor: string | null;
        };
        PaginatedFeedEventList: {
            results: components["schemas"]["FeedEvent"][];
            nextCursor: string | null;
        };
        PaginatedListedReaderList: {
            results: components["schemas"]["ListedReader"][];
            nextCursor: string | null;
        };
        PaginatedPollList: {
            results: components["schemas"]["Poll"][];
            nextCursor: string | null;
        };
        PaginatedReaderReviewList: {
            results: components["schemas"]["ReaderReview"][];
            nextCursor: string | null;
        };
        PaginatedVisibleBookList: {
            results: components["schemas"]["VisibleBook"][];
            nextCursor: string | null;
        };
        PatchedClubInputRequest: {
            name?: string;
            description?: string;
            isPublic?: boolean;
        };
        /** @description A poll as one viewer sees it. */
        Poll: {
            /** Format: uuid */
            id: string;
            club: components["schemas"]["PollClub"] | null;
            author: components["schemas"]["Reader"];
            question: string;
            /** Format: date-time */
            closesAt: string;
            isClosed: boolean;
            options: components["schemas"]["PollOption"][];
            /** Format: uuid */
            ownOptionId: string | null;
            /** @description In the order of `options`. Null until the caller votes or the poll closes. */
            readonly voteCounts: number[] | null;
            canManage: boolean;
            /** @description Null unless `canManage`. */
            readonly shareToken: string | null;
            /** Format: uuid */
            nextReadId: string | null;
        };
        PollChoiceRequest: {
            /** Format: uuid */
            optionId: string;
        };
        PollClub: {
            /** Format: uuid */
            id: string;
            name: string;
        };
        PollOption: {
            /** Format: uuid */
            id: string;
            /**
             * @description * `text` - Text
             *     * `book` - Book
             *     * `image` - Image
             * @enum {string}
             */
            kind: "text" | "book" | "image";
            label: string;
            book: components["schemas"]["CatalogBook"] | null;
            /** Format: uuid */
            imageMediaId: string | null;
        };
        /** @description The name and avatar of a `Profile`. */
        Reader: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** Format: uuid */
            avatarMediaId: string | null;
        };
        ReaderCounts: {
            followers: number;
            following: number;
            want: number;
            reading: number;
            finished: number;
        };
        ReaderProfile: {
            reader: components["schemas"]["Reader"];
            isPublic: boolean;
            /**
             * @description * `none` - None
             *     * `requested` - Requested
             *     * `following` - Following
             * @enum {string}
             */
            followState: "none" | "requested" | "following";
            /** @description Whether the reader follows the caller. */
            isFollower: boolean;
            /** @description Null when the caller sees only the name and avatar. */
            counts: components["schemas"]["ReaderCounts"] | null;
        };
        ReaderReview: {
            /** Format: uuid */
            id: string;
            rating: number;
            body: string;
            /** Format: date-time */
            createdAt: string;
            catalogBook: components["schemas"]["CatalogBook"];
        };
        ReportRequest: {
            targetType: string;
            /** Format: uuid */
            targetId: string;
            /**
             * @description * `spam` - spam
             *     * `abuse` - abuse
             *     * `inappropriate` - inappropriate
             *     * `incorrect` - incorrect
             *     * `other` - other
             * @enum {string}
             */
            reason: "spam" | "abuse" | "inappropriate" | "incorrect" | "other";
            details: string;
        };
        ReviewInputRequest: {
            rating: number;
            body: string;
        };
        ReviewText: {
            /** Format: uuid */
            id: string;
            rating: number;
            body: string;
            /** Format: date-time */
            createdAt: string;
        };
        ScheduledClubEvent: {
            /** Format: uuid */
            readonly id: string;
            title: string;
            /** Format: date-time */
            startsAt: string;
            /** Format: uuid */
            clubId: string;
            clubName: string;
        };
        ShareToken: {
            token: string;
        };
        SharedCard: {
            book: components["schemas"]["BookTitle"];
            /** Format: uuid */
            imageMediaId: string;
        };
        SyncAlertOverride: {
            readonly id: string;
            /**
             * @description * `milestone` - milestone
             *     * `start` - start
             *     * `finish` - finish
             *     * `club` - club
             * @enum {string}
             */
            targetType: "milestone" | "start" | "finish" | "club";
            targetId: string;
            /** Format: date */
            date: string;
            setting: components["schemas"]["SyncAlertSetting"];
        };
        SyncAlertSetting: {
            /**
             * @description * `default` - default
             *     * `none` - none
             *     * `custom` - custom
             * @enum {string}
             */
            mode: "default" | "none" | "custom";
            /** Format: time */
            time?: string;
            offsetMinutes?: number;
        };
        SyncAnnotation: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            bookId: string;
            /**
             * @description * `note` - note
             *     * `quote` - quote
             *     * `theory` - theory
             *     * `question` - question
             * @enum {string}
             */
            type: "note" | "quote" | "theory" | "question";
            text: string;
            page: number | null;
            location: string | null;
            /** Format: uuid */
            imageMediaId: string | null;
            /** Format: uuid */
            audioMediaId: string | null;
            audioDurationMs: number | null;
            isFavorite: boolean;
            /**
             * @description * `typed` - typed
             *     * `camera` - camera
             *     * `voice` - voice
             *     * `shared` - shared
             *     * `imported` - imported
             * @enum {string}
             */
            source: "typed" | "camera" | "voice" | "shared" | "imported";
            /** Format: date-time */
            createdAt: string;
        };
        SyncArchivedMilestone: {
            /** Format: date */
            date: string;
            targetValue: number;
            startValue: number;
            /**
             * @description * `pages` - pages
             *     * `chapters` - chapters
             *     * `percent` - percent
             * @enum {string}
             */
            unit: "pages" | "chapters" | "percent";
            total: number;
            readIndex: number;
            isDone: boolean;
        };
        SyncBook: {
            title: string;
            authors: string[];
            isbn: string | null;
            pageCount: number | null;
            chapterCount: number | null;
            genre: string | null;
            /** Format: uuid */
            coverMediaId: string | null;
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            catalogBookId: string | null;
            /**
             * @description * `manual` - manual
             *     * `catalog` - catalog
             *     * `import` - import
             * @enum {string}
             */
            origin: "manual" | "catalog" | "import";
            catalogSubmission: components["schemas"]["SyncEdition"] | null;
            series: string | null;
            tags: string[];
            /**
             * @description * `want` - want
             *     * `reading` - reading
             *     * `finished` - finished
             * @enum {string}
             */
            status: "want" | "reading" | "finished";
            isPaused: boolean;
            isAbandoned: boolean;
            progress: components["schemas"]["SyncProgress"];
            readIndex: number;
            /** Format: date */
            startedAt: string | null;
            /** Format: date */
            finishedAt: string | null;
            pastReads: components["schemas"]["SyncPastRead"][];
            /** Format: double */
            rating: number | null;
            review: string;
            notes: string;
            readonly customFields: {
                [key: string]: string;
            };
            /**
             * @description * `private` - private
             *     * `followers` - followers
             *     * `public` - public
             * @enum {string}
             */
            visibility: "private" | "followers" | "public";
            readonly shareToken: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        SyncChangeRequest: {
            /**
             * @description * `profile` - profile
             *     * `book` - book
             *     * `plan` - plan
             *     * `log` - log
             *     * `annotation` - annotation
             *     * `alertOverride` - alertOverride
             * @enum {string}
             */
            type: "profile" | "book" | "plan" | "log" | "annotation" | "alertOverride";
            id: string;
            edits: components["schemas"]["SyncEditRequest"][];
        };
        SyncDeletion: {
            /**
             * @description * `book` - book
             *     * `annotation` - annotation
             * @enum {string}
             */
            type: "book" | "annotation";
            /** Format: uuid */
            id: string;
        };
        SyncDeletionRequest: {
            /**
             * @description * `book` - book
             *     * `annotation` - annotation
             * @enum {string}
             */
            type: "book" | "annotation";
            /** Format: uuid */
            id: string;
        };
        SyncEditRequest: {
            /**
             * Format: int64
             * @description Milliseconds since 1970 on the device's clock.
             */
            updatedAt: number;
            /** @description The new value of each edited field, by name. */
            values: {
                [key: string]: unknown;
            };
        };
        SyncEdition: {
            title: string;
            authors: string[];
            isbn: string | null;
            pageCount: number | null;
            chapterCount: number | null;
            genre: string | null;
            /** Format: uuid */
            coverMediaId: string | null;
        };
        SyncLog: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            bookId: string;
            /**
             * @description * `reading` - reading
             *     * `baseline` - baseline
             *     * `retraction` - retraction
             * @enum {string}
             */
            kind: "reading" | "baseline" | "retraction";
            value: number;
            /**
             * @description * `pages` - pages
             *     * `chapters` - chapters
             *     * `percent` - percent
             * @enum {string}
             */
            unit: "pages" | "chapters" | "percent";
            total: number;
            readIndex: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            loggedAt: string;
            /** Format: uuid */
            replacesLogId: string | null;
        };
        SyncMilestone: {
            /** Format: date */
            date: string;
            targetValue: number;
        };
        SyncPage: {
            profile: components["schemas"]["SyncProfile"] | null;
            books: components["schemas"]["SyncBook"][];
            plans: components["schemas"]["SyncPlan"][];
            logs: components["schemas"]["SyncLog"][];
            annotations: components["schemas"]["SyncAnnotation"][];
            alertOverrides: components["schemas"]["SyncAlertOverride"][];
            deletions: components["schemas"]["SyncDeletion"][];
            cursor: number;
            hasMore: boolean;
        };
        SyncPastRead: {
            /** Format: date */
            startedAt: string | null;
            /** Format: date */
            finishedAt: string | null;
            isAbandoned: boolean;
        };
        SyncPlan: {
            /** Format: uuid */
            readonly id: string;
            schedule: components["schemas"]["SyncSchedule"] | null;
            archivedMilestones: components["schemas"]["SyncArchivedMilestone"][];
        };
        SyncProfile: {
            /** Format: uuid */
            readonly id: string;
            displayName: string;
            /** Format: uuid */
            avatarMediaId: string | null;
            isPublic: boolean;
            /**
             * @description * `private` - private
             *     * `followers` - followers
             *     * `public` - public
             * @enum {string}
             */
            defaultVisibility: "private" | "followers" | "public";
            /**
             * @description * `system` - system
             *     * `light` - light
             *     * `dark` - dark
             * @enum {string}
             */
            theme: "system" | "light" | "dark";
            /** Format: time */
            quoteTime: string | null;
            /** Format: time */
            reminderTime: string | null;
            widgetQuoteSource: components["schemas"]["SyncQuoteSource"] | null;
            /**
             * @description * `15` - 15
             *     * `60` - 60
             *     * `360` - 360
             *     * `1440` - 1440
             * @enum {integer}
             */
            widgetRotationMinutes: 15 | 60 | 360 | 1440;
            yearlyGoal: number | null;
        };
        SyncProgress: {
            /**
             * @description * `pages` - pages
             *     * `chapters` - chapters
             *     * `percent` - percent
             * @enum {string}
             */
            unit: "pages" | "chapters" | "percent";
            total: number | null;
            current: number;
        };
        SyncPushRequest: {
            deviceId: string;
            /**
             * Format: int64
             * @description The device's clock when it sent the request.
             */
            deviceTime: number;
            appVersion: string;
            changes: components["schemas"]["SyncChangeRequest"][];
            deletions: components["schemas"]["SyncDeletionRequest"][];
        };
        SyncPushResult: {
            rejections: components["schemas"]["SyncRejection"][];
        };
        SyncQuoteSource: {
            /**
             * @description * `favorites` - favorites
             *     * `book` - book
             * @enum {string}
             */
            kind: "favorites" | "book";
            /** Format: uuid */
            bookId?: string;
        };
        SyncRejection: {
            /**
             * @description * `profile` - profile
             *     * `book` - book
             *     * `plan` - plan
             *     * `log` - log
             *     * `annotation` - annotation
             *     * `alertOverride` - alertOverride
             * @enum {string}
             */
            type: "profile" | "book" | "plan" | "log" | "annotation" | "alertOverride";
            id: string;
            /**
             * @description * `invalid` - invalid
             *     * `too_long` - too_long
             *     * `incomplete` - incomplete
             *     * `id_conflict` - id_conflict
             *     * `missing_book` - missing_book
             *     * `deleted` - deleted
             * @enum {string}
             */
            code: "invalid" | "too_long" | "incomplete" | "id_conflict" | "missing_book" | "deleted";
            field: string | null;
        };
        SyncSchedule: {
            /**
             * @description * `endDate` - endDate
             *     * `pace` - pace
             * @enum {string}
             */
            mode: "endDate" | "pace";
            /**
             * @description * `pages` - pages
             *     * `chapters` - chapters
             *     * `percent` - percent
             * @enum {string}
             */
            unit: "pages" | "chapters" | "percent";
            total: number;
            /** Format: date */
            startDate: string;
            startValue: number;
            /** Format: date */
            endDate: string;
            dailyPace: number | null;
            /**
             * @description * `fixed` - fixed
             *     * `even` - even
             * @enum {string}
             */
            distribution: "fixed" | "even";
            excludedWeekdays: number[];
            excludedDates: string[];
            milestones: components["schemas"]["SyncMilestone"][];
            /** Format: date-time */
            createdAt: string;
        };
        /** @description Everything that another reader or a link can show of a `UserBook`. */
        VisibleBook: {
            title: string;
            authors: string[];
            catalogBook: components["schemas"]["ListedEntry"] | null;
            /** Format: uuid */
            coverMediaId: string | null;
            /**
             * @description * `want` - Want
             *     * `reading` - Reading
             *     * `finished` - Finished
             * @enum {string}
             */
            status: "want" | "reading" | "finished";
            isPaused: boolean;
            isAbandoned: boolean;
            progress: components["schemas"]["VisibleProgress"];
        };
        VisibleProgress: {
            /**
             * @description * `pages` - Pages
             *     * `chapters` - Chapters
             *     * `percent` - Percent
             * @enum {string}
             */
            unit: "pages" | "chapters" | "percent";
            total: number | null;
            current: number;
        };
        Error: {
            code: string;
            message: string;
            fields: {
                [key: string]: unknown;
            };
        };
    };
    responses: {
        /** @description A refusal or a failure, identified by its code. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    accountDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    authAppleCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleSignInRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credentials"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    authGoogleCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GoogleSignInRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credentials"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    authMagicLinksCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailAddressRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    authMagicLinksLookupCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MagicLinkTokenRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MagicLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    authMagicLinksRedeemCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MagicLinkTokenRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credentials"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    authSessionDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    blocksList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedListedReaderList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    blocksUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    blocksDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    catalogList: {
        parameters: {
            query: {
                query: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogSearchResult"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    catalogOwnReviewUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                catalogBookId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewInputRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewText"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    catalogOwnReviewDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                catalogBookId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    catalogRatingsRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                catalogBookId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookRatings"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    catalogReviewsList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path: {
                catalogBookId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedBookReviewList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubInvitesList: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubLink"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubInvitesRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubInvitesCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Club"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedClubList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubInputRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Club"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Club"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsPartialUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedClubInputRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Club"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsBansList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedClubBanList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsBansDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsEventsList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubEvent"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsEventsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubEventRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubEvent"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsEventsUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                eventId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubEventRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsEventsDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                eventId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsInviteCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Club"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsInviteDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsMembersList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedClubMemberList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsMembersUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubRoleRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsMembersDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsPollsList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedPollList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsReadsList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubRead"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsReadsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewClubReadRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubReadSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsReadsUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                readId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubReadDatesRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsReadsDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                readId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsReadsAcknowledgementUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                readId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubAcknowledgementRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsReadsOptInUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                readId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClubOptInRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsReadsOptInDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                readId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    clubsReadsPaceRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                clubId: string;
                readId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubPace"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsAtRiskList: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubSummary"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    clubsScheduleRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubSchedule"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    feedList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedFeedEventList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    followRequestsList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedListedReaderList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    followSummaryRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FollowSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    followersList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedListedReaderList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    followersUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    followersDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    followingList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedListedReaderList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    followingUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["FollowRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Follow"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    followingDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    healthRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    linksList: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActiveLink"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    linksBooksUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                bookId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShareToken"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    linksBooksDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                bookId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    linksCardsUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                annotationId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CardImageRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShareToken"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    linksCardsDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                annotationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    linksProfileUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShareToken"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    linksProfileDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    pollLinksList: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubLink"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pollLinksCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Poll"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pollsList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedPollList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pollsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewPollRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Poll"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pollsRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pollId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Poll"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pollsDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pollId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    pollsCloseCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pollId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    pollsLinkCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pollId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Poll"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pollsLinkDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pollId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    pollsNextReadCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pollId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PollChoiceRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubReadSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pollsVoteUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pollId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PollChoiceRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Poll"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    profileRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnProfile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    publicClubsRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slug: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClubSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    publicClubsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slug: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Club"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    readersList: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
                query?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedListedReaderList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    readersRetrieve: {
        parameters: {
            query?: {
                /**
                 * @description Whose view of the caller's own profile to return. Ignored for other profiles.
                 *
                 *     * `followers` - followers
                 *     * `public` - public
                 */
                audience?: "followers" | "public";
            };
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReaderProfile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    readersBooksList: {
        parameters: {
            query: {
                /**
                 * @description Whose view of the caller's own profile to return. Ignored for other profiles.
                 *
                 *     * `followers` - followers
                 *     * `public` - public
                 */
                audience?: "followers" | "public";
                /** @description The pagination cursor value. */
                cursor?: string;
                /**
                 * @description * `want` - Want
                 *     * `reading` - Reading
                 *     * `finished` - Finished
                 */
                status: "want" | "reading" | "finished";
            };
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedVisibleBookList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    readersReviewsList: {
        parameters: {
            query?: {
                /**
                 * @description Whose view of the caller's own profile to return. Ignored for other profiles.
                 *
                 *     * `followers` - followers
                 *     * `public` - public
                 */
                audience?: "followers" | "public";
                /** @description The pagination cursor value. */
                cursor?: string;
            };
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedReaderReviewList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reportsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    sharedBooksRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisibleBook"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sharedCardsRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SharedCard"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sharedReadersRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReaderProfile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    syncPullRetrieve: {
        parameters: {
            query?: {
                /** @description The version of the app. */
                client?: string;
                cursor?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    syncPushCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SyncPushRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncPushResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadsRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadsUpdate: {
        parameters: {
            query: {
                /**
                 * @description * `cover` - cover
                 *     * `avatar` - avatar
                 *     * `annotation` - annotation
                 *     * `recording` - recording
                 *     * `poll` - poll
                 *     * `card` - card
                 */
                purpose: "cover" | "avatar" | "annotation" | "recording" | "poll" | "card";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
}
