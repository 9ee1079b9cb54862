"""Errors of the account routes. The app shows their messages to the user."""

from app.errors import DomainError


class InvalidCredentialsError(DomainError):
    status_code = 401
    code = "invalid_credentials"
    default_message = "That email and password don't match."


class EmailTakenError(DomainError):
    status_code = 409
    code = "email_taken"
    default_message = "This email already has an account. Sign in or reset your password."


class InvalidCodeError(DomainError):
    code = "invalid_code"
    default_message = "That code is wrong or has expired. Check it or ask for a new one."


class InvalidAppleTokenError(DomainError):
    status_code = 401
    code = "invalid_apple_token"
    default_message = "Apple couldn't confirm your sign-in. Try again."


class AppleEmailMissingError(DomainError):
    code = "apple_email_missing"
    default_message = (
        "Apple didn't share your email. Remove Daytile under Sign in with Apple "
        "in your phone's settings, then try again."
    )


class AppleUnavailableError(DomainError):
    status_code = 503
    code = "apple_unavailable"
    default_message = "Sign in with Apple isn't available right now. Try again soon."


class InvalidImageError(DomainError):
    status_code = 422
    code = "invalid_image"
    default_message = "Choose a JPEG, PNG or WebP photo."


class ImageTooLargeError(DomainError):
    status_code = 422
    code = "image_too_large"
    default_message = "That photo is too large. Choose a smaller one."
